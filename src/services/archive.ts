export interface ArchiveEntry {
  /** With forward slashes, and otherwise as the archive declares it. */
  path: string;
  /** The unpacked size that the archive declares. */
  sizeBytes: number;
}

export interface ProgressOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Zip files in app storage. */
export interface ArchiveService {
  /** Stores each file uncompressed, under its file name. `archivePath` must not exist. */
  createArchive(
    filePaths: string[],
    archivePath: string,
    options?: ProgressOptions,
  ): Promise<void>;
  /** Lists files, without directories, and unpacks nothing. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Unpacks each entry to `<targetDirectory>/<entry path>`. */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    targetDirectory: string,
    options?: ProgressOptions,
  ): Promise<void>;
}
