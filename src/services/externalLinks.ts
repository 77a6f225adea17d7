export interface ExternalLinksService {
  /** Opens `url` in its own app or the browser. Rejects when neither accepts it. */
  openUrl(url: string): Promise<void>;
}
