import { createStore } from 'zustand/vanilla';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** The key prefix of the pull cursors and the other marks of sync. */
export const SYNC_MARK_PREFIX = 'sync/';

/** One player's JSON rows. Writes are applied in order, and a failed one is kept for the next attempt. */
export class PlayerStorage {
  readonly state = createStore(() => ({ hasWriteFailed: false }));

  private readonly prefix: string;
  private readonly unwrittenRows = new Map<string, unknown>();
  private previousFlush = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `player/${userId}/`;
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Returns the rows that exist among `keys`. */
  async readRows<Row>(keys: string[]): Promise<Map<string, Row>> {
    const rows = new Map<string, Row>();
    if (keys.length === 0) return rows;
    for (const [key, json] of await this.storage.multiGet(keys.map((name) => this.prefix + name))) {
      if (json !== null) rows.set(key.slice(this.prefix.length), JSON.parse(json) as Row);
    }
    return rows;
  }

  async readRow<Row>(key: string): Promise<Row | undefined> {
    return (await this.readRows<Row>([key])).get(key);
  }

  /** Queues `row` for writing; `undefined` removes it. */
  writeRow(key: string, row: unknown): void {
    if (this.isClosed) return;
    this.unwrittenRows.set(key, row);
    this.startFlush();
  }

  /** Writes the queued rows in the background. A failure shows in `state`. */
  startFlush(): void {
    this.flush().catch(() => undefined);
  }

  /** Resolves once every row queued so far is stored, and rejects if the storage refuses. */
  flush(): Promise<void> {
    const writeRows = () => this.writeQueuedRows();
    this.previousFlush = this.previousFlush.then(writeRows, writeRows);
    return this.previousFlush;
  }

  /** Stores the queued rows and ignores later ones, which could overwrite the next sign-in's. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.flush();
  }

  /** Closes the storage, and removes every row of the player. */
  async erase(): Promise<void> {
    this.unwrittenRows.clear();
    await this.close();
    const keys = await this.listKeys();
    // Removal is not atomic on iOS, and a cursor that outlived its records would skip them for good.
    await this.removeRows(keys.filter((key) => key.startsWith(SYNC_MARK_PREFIX)));
    await this.removeRows(keys);
  }

  private async removeRows(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  private async writeQueuedRows(): Promise<void> {
    if (this.unwrittenRows.size === 0) return;
    const rows = [...this.unwrittenRows];
    const removedKeys = rows.filter(([, row]) => row === undefined).map(([key]) => key);
    const entries = rows
      .filter(([, row]) => row !== undefined)
      .map(([key, row]): [string, string] => [this.prefix + key, JSON.stringify(row)]);
    try {
      await this.removeRows(removedKeys);
      if (entries.length > 0) await this.storage.multiSet(entries);
    } catch (error) {
      this.state.setState({ hasWriteFailed: true });
      throw error;
    }
    for (const [key, row] of rows) {
      if (this.unwrittenRows.get(key) === row) this.unwrittenRows.delete(key);
    }
    this.state.setState({ hasWriteFailed: false });
  }
}
