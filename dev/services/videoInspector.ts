import type {VideoInspectorService} from '../../src/services/videoInspector';
import {encodeJpeg} from './encodeJpeg';
import type {BrowserFiles} from './files';

/** Chromium rounds seek times down, which can select the previous frame. */
const SEEK_OFFSET_MS = 0.5;
/** A hidden tab or a missing decoder never presents a frame. */
const FRAME_TIMEOUT_MS = 1000;

/** Chromium can fire `seeked` while the previous frame is still the one drawn. */
function waitForFrame(video: HTMLVideoElement): Promise<unknown> {
  return new Promise(resolve => {
    video.requestVideoFrameCallback(resolve);
    setTimeout(resolve, FRAME_TIMEOUT_MS);
  });
}

function waitForEvent(video: HTMLVideoElement, type: string): Promise<Event> {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, {once: true});
    video.onerror = () => reject(new Error(video.error?.message));
  });
}

export function createBrowserVideoInspector(
  files: BrowserFiles,
): VideoInspectorService {
  return {
    async readByteRange(path, startByte, endByte) {
      const blob = await files.readBlob(path);
      return new Uint8Array(await blob.slice(startByte, endByte).arrayBuffer());
    },

    async extractFrame({videoPath, atMs, maxEdgePx}, targetPath) {
      const video = document.createElement('video');
      video.preload = 'auto';
      video.src = files.getUri(videoPath);
      try {
        await Promise.all([
          waitForEvent(video, 'loadeddata'),
          waitForFrame(video),
        ]);
        // Chromium reports no error when it can decode only the sound.
        if (video.videoWidth === 0) {
          throw new Error(`No decoder for the video track of ${videoPath}`);
        }
        video.currentTime = (atMs + SEEK_OFFSET_MS) / 1000;
        await Promise.all([waitForEvent(video, 'seeked'), waitForFrame(video)]);
        await files.writeBlob(targetPath, await encodeJpeg(video, maxEdgePx));
      } finally {
        video.removeAttribute('src');
        video.load();
      }
    },
  };
}
