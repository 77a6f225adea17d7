import noop from 'lodash/noop';
import {Linking} from 'react-native';
import type {IncomingFilesService} from '../incomingFiles';
import {decodeFileUri, phoneFiles} from './files';

/** iOS delivers a `file://` copy, and Android the sender's `content://` URI. */
const FILE_URI = /^(file|content):\/\//;
const INBOX_PATH = /^\/.*\/Documents\/(Inbox\/[^/]+)$/;

/** `getInitialURL` keeps returning the launch URI after its file is deleted. */
const deletedUris = new Set<string>();

async function deleteInboxCopy(uri: string): Promise<void> {
  const inboxPath = INBOX_PATH.exec(decodeFileUri(uri))?.[1];
  if (inboxPath) {
    deletedUris.add(uri);
    await phoneFiles.deletePath(inboxPath);
  }
}

export const phoneIncomingFiles: IncomingFilesService = {
  subscribeToFiles(listener) {
    let isSubscribed = true;
    function reportUrl({url}: {url: string}): void {
      if (isSubscribed && FILE_URI.test(url)) {
        listener(url);
      }
    }
    Linking.getInitialURL().then(url => {
      if (url && !deletedUris.has(url)) {
        reportUrl({url});
      }
    }, noop);
    const subscription = Linking.addEventListener('url', reportUrl);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  releaseFile: uri => deleteInboxCopy(uri).catch(noop),
};
