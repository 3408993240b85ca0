import { createStore } from 'zustand/vanilla';

import { getMonth } from '@/domain/calendar';
import { selectLatestResults, type TrainingHistory } from '@/domain/history/selectLatestResults';

import type { PlayerStorage } from './PlayerStorage';
import { selectLoadedRecords } from './recordSelectors';
import type { RecordStore } from './RecordStore';

interface OlderResultsRow extends TrainingHistory {
  /** The row covers every month before this one. */
  endMonth: string;
}

const ROW_KEY = 'olderResults';
const EMPTY_ROW: OlderResultsRow = { endMonth: '', sessions: [], sets: [] };

/**
 * Each lift's latest result from the months that start-up does not load. The row is a cache: it is
 * removed when one of those months changes, and rebuilt from them.
 */
export class OlderResultsStore {
  readonly state = createStore<TrainingHistory>(() => EMPTY_ROW);

  private row = EMPTY_ROW;

  constructor(
    private readonly storage: PlayerStorage,
    private readonly records: RecordStore,
    private readonly firstRecentMonth: string,
  ) {
    records.subscribeToRowChanges(({ name, partition }) => {
      if ((name !== 'sessions' && name !== 'sets') || partition >= firstRecentMonth) return;
      this.row = EMPTY_ROW;
      storage.writeRow(ROW_KEY, undefined);
    });
  }

  async load(): Promise<void> {
    const row = await this.storage.readRow<OlderResultsRow>(ROW_KEY);
    // A row that ends after firstRecentMonth was written before the phone's clock was set back.
    if (row !== undefined && row.endMonth <= this.firstRecentMonth) this.row = row;
    this.state.setState(this.row);
    await this.refresh();
  }

  /** Extends the row over the months that it does not cover yet. */
  async refresh(): Promise<void> {
    const { row, firstRecentMonth } = this;
    if (row.endMonth === firstRecentMonth) return;
    const isUncovered = (month: string) => month >= row.endMonth && month < firstRecentMonth;
    for (const name of ['sessions', 'sets'] as const) {
      await this.records.loadPartitions(
        name,
        this.records.listUnloadedPartitions(name).filter(isUncovered),
      );
    }
    if (this.row !== row) return this.refresh();

    const state = this.records.state.getState();
    const hasUncoveredDate = (record: { date: string }) => isUncovered(getMonth(record.date));
    const results = selectLatestResults({
      sessions: [
        ...row.sessions,
        ...selectLoadedRecords(state, 'sessions').filter(hasUncoveredDate),
      ],
      sets: [...row.sets, ...selectLoadedRecords(state, 'sets').filter(hasUncoveredDate)],
    });
    this.row = { ...results, endMonth: firstRecentMonth };
    this.state.setState(this.row);
    this.storage.writeRow(ROW_KEY, this.row);
  }
}
