export {assertFreeSpace, StorageFullError} from '../persistence/storageFull';
export * from './errors';
export * from './importMedia';
export * from './mediaLifetime';
export * from './paths';
