import {confirmSaved} from '../src/core/persistence/confirmSaved';
import {openLibrary} from '../src/core/persistence/openLibrary';
import type {Services} from '../src/services';
import type {Seed} from './automationTypes';
import {resetConditions, updateConditions} from './deviceConditions';
import {getInstallKey, INSTALL_NAME} from './install';
import {createSampleActions} from './samples/records/createSampleActions';
import {SAMPLE_FILE_URLS} from './samples/sampleFiles';
import {createBrowserServices} from './services';
import {eraseBrowserFiles} from './services/files';
import {eraseBrowserKeyValueStore} from './services/keyValueStore';

const INSTALLED_KEY = getInstallKey('installed');

function getSeed(): Seed {
  if (INSTALL_NAME === 'fresh') {
    return window.eightbookSeed ?? {};
  }
  return {files: SAMPLE_FILE_URLS, actions: createSampleActions(new Date())};
}

async function applySeed(
  services: Services,
  {files = {}, actions = [], conditions = {}}: Seed,
): Promise<void> {
  const library = await openLibrary(services);
  if (library.status !== 'ready') {
    throw new Error(`Cannot seed a library that is ${library.reason}`);
  }
  await Promise.all(
    Object.entries(files).map(([path, url]) =>
      services.files.copyFromUri(url, path),
    ),
  );
  actions.forEach(action => library.store.dispatch(action));
  await library.store.dispatch(confirmSaved());
  updateConditions(conditions);
}

/** Builds the stand-ins, and fills the install on its first launch. */
export async function prepareInstall(): Promise<Services> {
  if (localStorage.getItem(INSTALLED_KEY)) {
    return createBrowserServices();
  }
  resetConditions();
  await eraseBrowserFiles(INSTALL_NAME);
  await eraseBrowserKeyValueStore(INSTALL_NAME);
  const services = await createBrowserServices();
  await applySeed(services, getSeed());
  localStorage.setItem(INSTALLED_KEY, 'true');
  return services;
}

export function requestReset(): void {
  localStorage.removeItem(INSTALLED_KEY);
  window.location.reload();
}
