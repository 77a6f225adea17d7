import type {UnknownAction} from '@reduxjs/toolkit';
import type {RootState} from '../src/core/rootReducer';
import type {Services} from '../src/services';
import type {DeviceConditions} from './deviceConditions';

export interface Seed {
  /** Source URLs by storage path. */
  files?: Record<string, string>;
  actions?: UnknownAction[];
  conditions?: Partial<DeviceConditions>;
}

declare global {
  interface Window {
    /** Set before the page loads to fill the `/?fresh` install. */
    eightbookSeed?: Seed;
    eightbook: {
      services: Services;
      readStoredState(): Promise<RootState>;
      updateConditions(changes: Partial<DeviceConditions>): void;
    };
  }
}
