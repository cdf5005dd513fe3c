/** The device refused a write because the disk is full. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** The stored data was written by a release with a later format version. */
export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

/** A write was refused because it would replace a stored value that cannot be parsed. */
export class UnreadableRecordError extends Error {
  override name = 'UnreadableRecordError';
}
