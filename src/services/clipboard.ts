export interface ClipboardService {
  /** Call only on a tap: both phone platforms report each read to the dancer. */
  readText(): Promise<string>;
}
