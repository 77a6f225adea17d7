export interface ByteSource {
  sizeBytes: number;
  /** Reads from `startByte` up to, but not including, `endByte`. */
  readByteRange(startByte: number, endByte: number): Promise<Uint8Array>;
}
