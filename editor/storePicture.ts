import {postToHost, subscribeToHost} from './bridge';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.85;

let lastRequestId = 0;

async function encodeAsJpegBase64(sourceUri: string): Promise<string> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG would turn the transparent background of a sketch black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
}

function requestStorage(jpegBase64: string): Promise<string | null> {
  lastRequestId += 1;
  const requestId = lastRequestId;
  return new Promise(resolve => {
    const unsubscribe = subscribeToHost('pictureStored', response => {
      if (response.requestId === requestId) {
        unsubscribe();
        resolve(response.name);
      }
    });
    postToHost({type: 'storePicture', requestId, jpegBase64});
  });
}

/** Resolves to the stored file's name, or to null after reporting a failure. */
export async function storePicture(sourceUri: string): Promise<string | null> {
  const isEmbedded = /^(data|blob):/.test(sourceUri);
  const jpegBase64 = isEmbedded
    ? await encodeAsJpegBase64(sourceUri).catch(() => null)
    : null;
  if (!jpegBase64) {
    postToHost({type: 'problem', problem: 'pictureNotPasted'});
    return null;
  }
  return requestStorage(jpegBase64);
}
