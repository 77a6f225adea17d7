/** Files that another app asks this one to open. */
export interface IncomingFilesService {
  /** Also reports the file that launched the app. Returns the unsubscribe function. */
  subscribeToFiles(listener: (uri: string) => void): () => void;
  /** Deletes the system's copy, never the original. Never rejects. */
  releaseFile(uri: string): Promise<void>;
}
