/** A failed or invalid read, or a failed write. The transaction that raised it has written nothing. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    message: string,
    readonly cause?: unknown,
  ) {
    super(message);
  }
}
