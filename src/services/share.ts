export interface ShareService {
  /**
   * Offers a file under `cache/` to other apps, by its own file name. Resolves
   * also when the dancer cancels. The receiver may read the file afterwards.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}
