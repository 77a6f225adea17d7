export class MediaTooLargeError extends Error {
  override name = 'MediaTooLargeError';
}

/** The file is missing, empty, or shorter than its source. */
export class IncompleteFileError extends Error {
  override name = 'IncompleteFileError';
}

export class ImportCancelledError extends Error {
  override name = 'ImportCancelledError';
}
