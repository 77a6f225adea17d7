const JPEG_QUALITY = 0.85;

/** Scales `source` down until its longer edge fits `maxEdgePx`. */
export async function encodeJpeg(
  source: Blob | HTMLVideoElement,
  maxEdgePx: number,
): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  // `toBlob` waits for idle time, which a playing video can delay by seconds.
  const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return response.blob();
}
