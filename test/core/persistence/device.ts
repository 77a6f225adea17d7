import {setImmediate} from 'node:timers/promises';
import type {UnknownAction} from '@reduxjs/toolkit';
import {confirmSaved} from '../../../src/core/persistence/confirmSaved';
import {openLibrary} from '../../../src/core/persistence/openLibrary';
import type {Services} from '../../../src/services';
import {createTestId} from '../../support/records';
import {createFaults} from '../../support/services/faults';
import {createMemoryFiles} from '../../support/services/files';
import {createMemoryKeyValueStore} from '../../support/services/keyValueStore';

/** Memory services use no timers, so one macrotask drains their promises. */
export const flushPromises = () => setImmediate();

/** A phone's storage, which outlives each launch of the app. */
export function createDevice(sharedFaults?: ReturnType<typeof createFaults>) {
  const files = createMemoryFiles(sharedFaults);
  const keyValueStore = createMemoryKeyValueStore(sharedFaults);
  const storageServices: Partial<Services> = {
    files,
    keyValueStore,
    createId: createTestId,
  };
  const services = storageServices as Services;

  async function launchApp() {
    const result = await openLibrary(services);
    if (result.status !== 'ready') {
      throw new Error(`openLibrary failed with reason "${result.reason}"`);
    }
    const {store, persistence} = result;
    async function saveActions(...actions: UnknownAction[]) {
      actions.forEach(action => store.dispatch(action));
      await store.dispatch(confirmSaved());
      await flushPromises();
    }
    await flushPromises();
    return {store, persistence, saveActions};
  }

  async function loadState() {
    return (await launchApp()).store.getState();
  }

  return {files, keyValueStore, services, launchApp, loadState};
}
