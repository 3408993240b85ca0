import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlayerStorage } from './PlayerStorage';

/** The rows under one key prefix, all held in memory by id. */
export class RowGroupStore<Row> {
  readonly state: StoreApi<Record<string, Row>> = createStore(() => ({}));

  constructor(
    private readonly storage: PlayerStorage,
    private readonly prefix: string,
  ) {}

  async load(storedKeys: string[]): Promise<void> {
    const rows = await this.storage.readRows<Row>(
      storedKeys.filter((key) => key.startsWith(this.prefix)),
    );
    this.state.setState(
      Object.fromEntries([...rows].map(([key, row]) => [key.slice(this.prefix.length), row])),
    );
  }

  getRow(id: string): Row | undefined {
    return this.state.getState()[id];
  }

  setRow(id: string, row: Row): void {
    this.state.setState({ [id]: row });
    this.storage.writeRow(this.prefix + id, row);
  }

  removeRow(id: string): void {
    const rows = { ...this.state.getState() };
    delete rows[id];
    this.state.setState(rows, true);
    this.storage.writeRow(this.prefix + id, undefined);
  }
}
