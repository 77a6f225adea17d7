export type FileEncoding = 'utf8' | 'base64';

export interface FileEntry {
  path: string;
  sizeBytes: number;
}

/**
 * Files in app storage. A `path` is relative, such as `media/<id>.mp4`, because
 * the app's directory moves between installs. A `uri` is absolute.
 *
 * Paths under `cache/` are in the phone's cache directory, which the system may
 * empty, and which is the only directory that Android shares files from.
 * Methods that create a file also create its parent directories.
 */
export interface FileService {
  /** The URI that players and image views load. */
  getUri(path: string): string;
  /** Copies a picked or received file without reading it into JavaScript. */
  copyFromUri(sourceUri: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or directory. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Direct children only. A missing `directory` is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  writeFile(
    path: string,
    content: string,
    encoding: FileEncoding,
  ): Promise<void>;
  getFreeBytes(): Promise<number>;
}
