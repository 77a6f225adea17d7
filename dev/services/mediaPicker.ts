import type {
  MediaPickerService,
  PickedFile,
} from '../../src/services/mediaPicker';
import {encodeJpeg} from './encodeJpeg';

function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true, accept, multiple});
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function createPickedFile(name: string, blob: Blob): PickedFile {
  return {uri: URL.createObjectURL(blob), name, sizeBytes: blob.size};
}

export const browserMediaPicker: MediaPickerService = {
  async pickVideos(location, maxCount) {
    const accept = location === 'photos' ? 'video/*' : '';
    const videos = await chooseFiles(accept, maxCount > 1);
    return videos.map(video => createPickedFile(video.name, video));
  },
  async pickPhoto(maxEdgePx) {
    const [photo] = await chooseFiles('image/*');
    return photo
      ? createPickedFile(photo.name, await encodeJpeg(photo, maxEdgePx))
      : null;
  },
  async pickDocument(kind) {
    const [file] = await chooseFiles(kind === 'audio' ? 'audio/*' : '');
    return file ? createPickedFile(file.name, file) : null;
  },
  releaseFile: async uri => URL.revokeObjectURL(uri),
};
