import {moveFile} from '@dr.pogodin/react-native-fs';
import {File, FileMode} from 'expo-file-system';
import {createThumbnail} from 'react-native-create-thumbnail';
import type {VideoInspectorService} from '../videoInspector';
import {phoneFiles, prepareTargetPath} from './files';

export const phoneVideoInspector: VideoInspectorService = {
  async readByteRange(path, startByte, endByte) {
    const handle = new File(phoneFiles.getUri(path)).open(FileMode.ReadOnly);
    try {
      handle.offset = startByte;
      return handle.readBytes(endByte - startByte);
    } finally {
      handle.close();
    }
  },

  async extractFrame({videoPath, atMs, maxEdgePx}, targetPath) {
    // Exact frames, and file URIs on iOS, depend on the library's patch.
    const thumbnail = await createThumbnail({
      url: phoneFiles.getUri(videoPath),
      timeStamp: Math.round(atMs),
      format: 'jpeg',
      maxWidth: maxEdgePx,
      maxHeight: maxEdgePx,
      onlySyncedFrames: false,
    });
    await moveFile(thumbnail.path, await prepareTargetPath(targetPath));
  },
};
