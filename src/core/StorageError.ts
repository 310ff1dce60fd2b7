type StorageErrorCode = 'full' | 'constraint' | 'newerSchema' | 'unknown';

/** The message holds only the code, because a driver's message can quote bound journal text. */
export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, options?: ErrorOptions) {
    super(`Storage operation failed with code "${code}"`, options);
    this.name = 'StorageError';
    this.code = code;
  }
}
