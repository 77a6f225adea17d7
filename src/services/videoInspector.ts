export interface FrameRequest {
  videoPath: string;
  atMs: number;
  /** The frame is scaled down until its longer edge fits. */
  maxEdgePx: number;
}

/** Looks inside stored media. Paths are relative to app storage. */
export interface VideoInspectorService {
  /** Reads from `startByte` up to, but not including, `endByte`. */
  readByteRange(
    path: string,
    startByte: number,
    endByte: number,
  ): Promise<Uint8Array>;
  /**
   * Writes the exact, upright frame to `targetPath` as a JPEG. Rejects when
   * this device cannot decode the picture.
   */
  extractFrame(request: FrameRequest, targetPath: string): Promise<void>;
}
