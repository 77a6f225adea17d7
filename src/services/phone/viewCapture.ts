import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {ViewCaptureService} from '../viewCapture';
import {phoneFiles} from './files';

export const phoneViewCapture: ViewCaptureService = {
  async writePng(view, targetPath) {
    // The default iOS strategy returns a blank image for a large view.
    const uri = await captureRef(view, {
      format: 'png',
      useRenderInContext: true,
    });
    try {
      await phoneFiles.copyFromUri(uri, targetPath);
    } finally {
      releaseCapture(uri);
    }
  },
};
