import type { RecordType } from '../../src/utils/records/recordTypes';
import type { SimulatedDevice } from './SimulatedDevice';

export interface ConfirmedSave {
  device: SimulatedDevice;
  type: RecordType;
  id: string;
  /** The ids whose deletion takes the record along: its own and those of its parents. */
  lineageIds: string[];
  /** The unique note of this version of a reading. Null for other records. */
  note: string | null;
}

/** What the users were told during one schedule. */
export class Ledger {
  readonly saves: ConfirmedSave[] = [];
  /** Includes attempts that a kill interrupted, which may have been written. */
  readonly deletedIds = new Set<string>();
  /** One entry for each attempt. */
  readonly restoredIds: string[] = [];
  private noteCount = 0;

  createNote(): string {
    this.noteCount += 1;
    return `Save ${this.noteCount}`;
  }
}
