/** A write that the user must know about did not reach the device's storage. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

/** For storage operations that the app can continue without. Logs a failure and resolves to null. */
export async function catchStorageFailure<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    console.warn('Storage operation failed', error);
    return null;
  }
}
