import type {IncomingFilesService} from '../../src/services/incomingFiles';
import {getInstallKey} from '../install';

const CHANNEL_NAME = getInstallKey('incomingFiles');

/** Hands `file` to the running app, from any frame of the preview. */
export function sendIncomingFile(file: Blob): void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage(file);
  channel.close();
}

/** `/?app&open=<url>` is a cold start with the file at that URL. */
export function createBrowserIncomingFiles(): IncomingFilesService {
  return {
    subscribeToFiles(listener) {
      const launchUri = new URLSearchParams(window.location.search).get('open');
      if (launchUri) {
        Promise.resolve(launchUri).then(listener);
      }
      const channel = new BroadcastChannel(CHANNEL_NAME);
      channel.onmessage = ({data}) => listener(URL.createObjectURL(data));
      return () => channel.close();
    },
    releaseFile: async uri => URL.revokeObjectURL(uri),
  };
}
