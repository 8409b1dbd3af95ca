import { ApiError } from '../../utils/api/errors';
import type { AccountDatabase } from '../storage/AccountDatabase';

const REDUCTION_FACTOR = 5;
/** A request of this size that fails has another cause than its size. */
const MIN_ITEM_COUNT = 20;

function mayBeTooLarge(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'timeout' || error.status === 413);
}

/**
 * The number of items in each request of one push or pull. It decreases after a timeout or a 413, because a
 * slow link or a proxy's body limit would fail the same request on every sync.
 */
export class BatchLimit {
  constructor(
    private readonly database: AccountDatabase,
    private maxCount: number,
  ) {}

  /** Calls `send` again while a lower `maxCount` can help. `itemCount` is the number of items that remain. */
  async sendRequest<Result>(itemCount: number, send: (maxCount: number) => Promise<Result>): Promise<Result> {
    const sentCount = Math.min(itemCount, this.maxCount);
    try {
      return await send(this.maxCount);
    } catch (error) {
      // After a sign-out, a retry would carry the token of the next account.
      if (!mayBeTooLarge(error) || sentCount <= MIN_ITEM_COUNT || this.database.isClosed) {
        throw error;
      }
      this.maxCount = Math.max(Math.ceil(sentCount / REDUCTION_FACTOR), MIN_ITEM_COUNT);
      return this.sendRequest(itemCount, send);
    }
  }
}
