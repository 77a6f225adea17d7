import Share from 'react-native-share';
import type {ShareService} from '../share';
import {phoneFiles} from './files';

export const phoneShare: ShareService = {
  async shareFile(path, mimeType) {
    if (!path.startsWith('cache/')) {
      throw new Error(`path must be under cache/, received "${path}"`);
    }
    await Share.open({
      url: phoneFiles.getUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
