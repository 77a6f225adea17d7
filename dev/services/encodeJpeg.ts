const JPEG_QUALITY = 0.85;

/** Scales `source` down until its longer edge fits `maxEdgePx`. */
export async function encodeJpeg(
  source: Blob | HTMLVideoElement,
  maxEdgePx: number,
): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
}
