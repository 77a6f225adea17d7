export interface FileEntry {
  path: string;
  sizeBytes: number;
}

/**
 * Files in app storage. A `path` is relative, such as `media/<id>.mp4`, because
 * the app's directory moves between installs. A `uri` is absolute.
 */
export interface FileService {
  /** The URI that players and image views load. */
  getUri(path: string): string;
  /** Copies a picked or received file without reading it into JavaScript. */
  copyFromUri(sourceUri: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or directory. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  listFiles(directory: string): Promise<FileEntry[]>;
  readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string>;
  writeFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  getFreeBytes(): Promise<number>;
}
