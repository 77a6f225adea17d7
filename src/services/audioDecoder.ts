export interface AudioDecoderService {
  /**
   * Decodes the whole sound track of a stored file, and resolves to one array
   * per channel at `sampleRate` Hz. Rejects when this device cannot decode it.
   */
  decodeChannels(path: string, sampleRate: number): Promise<Float32Array[]>;
}
