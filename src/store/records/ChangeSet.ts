import type { Ids } from '../../utils/platform/ports';
import { pairWithType, type RecordByType, type RecordType } from '../../utils/records/recordTypes';
import { replaceInvalidCharacters } from '../../utils/records/storableText';
import { readRecords } from '../storage/entries';
import type { Change } from '../storage/outbox';
import type { Transaction } from '../storage/Transaction';

/** The record, or one of its parents, was deleted or revoked while the user was editing it. */
export class RecordUnavailableError extends Error {
  override readonly name = 'RecordUnavailableError';

  constructor(type: RecordType, id: string) {
    super(`The ${type} ${id} is deleted or not on this device`);
  }
}

export type Stamps = Pick<RecordByType[RecordType], 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

/** The record versions that one user action creates. */
export class ChangeSet {
  readonly changes: Change[] = [];

  /** `nowMs` is the server-corrected time. */
  constructor(
    readonly transaction: Transaction,
    readonly propertyId: string,
    private readonly ids: Ids,
    private readonly nowMs: number,
  ) {}

  /** Finds a deleted record too. */
  async find<Type extends RecordType>(
    type: Type,
    id: string | undefined,
  ): Promise<RecordByType[Type] | undefined> {
    const [record] = id === undefined ? [] : await readRecords(this.transaction, this.propertyId, type, [id]);
    return record;
  }

  async getLive<Type extends RecordType>(type: Type, id: string): Promise<RecordByType[Type]> {
    const record = await this.find(type, id);
    if (!record || record.deletedAt !== null) {
      throw new RecordUnavailableError(type, id);
    }
    return record;
  }

  /** Returns the stamps of the live version that follows `previous`, or of a new record. */
  createStamps(previous?: Stamps, id = previous?.id ?? this.ids.createId()): Stamps {
    const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(this.nowMs, earliestMs)).toISOString();
    return { id, createdAt: previous?.createdAt ?? updatedAt, updatedAt, deletedAt: null };
  }

  /** `base` is the version that the user saw, if there was one. */
  add<Type extends RecordType>(type: Type, record: RecordByType[Type], base?: Stamps): RecordByType[Type] {
    const storableRecord = replaceInvalidCharacters(record);
    this.changes.push({
      ...pairWithType(type, storableRecord),
      changeId: this.ids.createId(),
      baseUpdatedAt: base?.updatedAt ?? null,
    });
    return storableRecord;
  }

  addDeletion<Type extends RecordType>(
    type: Type,
    record: RecordByType[Type],
    deletedAt?: string,
  ): RecordByType[Type] {
    const stamps = this.createStamps(record);
    return this.add(type, { ...record, ...stamps, deletedAt: deletedAt ?? stamps.updatedAt }, record);
  }
}
