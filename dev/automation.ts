import type {Services} from '../src/services';
import {readStoredState} from '../test/support/storedState';
import {updateConditions} from './deviceConditions';

/** Lets end-to-end tests and benchmarks inspect and steer the simulated phone. */
export function exposeAutomation(services: Services): void {
  window.eightbook = {
    services,
    readStoredState: () => readStoredState(services),
    updateConditions,
  };
}
