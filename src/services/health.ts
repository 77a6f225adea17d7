import type {HealthSamples} from '../domain/progress/healthReadings';
import type {TimeInterval} from '../domain/progress/practice';

/** HealthKit hides a refusal: it is `granted` once asked, and has no samples. */
export type HealthAccessStatus = 'granted' | 'denied' | 'unavailable';

/** Read-only access to heart rate and active energy. */
export interface HealthService {
  /** Never prompts. Resolves to `denied` before the first request. */
  checkAccess(): Promise<HealthAccessStatus>;
  requestAccess(): Promise<HealthAccessStatus>;
  /** Requires `granted` access. May also return samples outside `interval`. */
  readSamples(interval: TimeInterval): Promise<HealthSamples>;
  /** Opens the system app in which access is changed. */
  openSettings(): Promise<void>;
}
