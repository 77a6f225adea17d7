export interface ByteWriter {
  /** Overwrites or extends the file from `startByte`. */
  writeBytes(bytes: Uint8Array<ArrayBuffer>, startByte: number): Promise<void>;
  close(): Promise<void>;
}

/** The output side of a cut. `videoInspector.readByteRange` is the input side. */
export interface VideoTrimmerService {
  /** Creates the file at `path`, which must not exist, and its directories. */
  createWriter(path: string): Promise<ByteWriter>;
}
