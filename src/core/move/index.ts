export * from './drafts';
export {readVideoSource} from './videoSource';
