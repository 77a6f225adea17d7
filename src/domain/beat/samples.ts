import {ANALYSIS_SAMPLE_RATE} from './constants';
import {forEachIndex, type Task} from './task';

/** A high-pass filter at 5 Hz, far below the lowest note. */
const OFFSET_RATE = (2 * Math.PI * 5) / ANALYSIS_SAMPLE_RATE;
/** Full scale is 1, but some float files use the scale of 16-bit integers. */
const MAX_VALID_SAMPLE = 2 ** 15;
const CHUNK_SIZE = 16_384;

/** Fills `target` from `source`. Returns the DC offset after the last sample. */
function filterChunk(
  target: Float32Array,
  source: Float32Array,
  initialOffset: number,
): number {
  const sampleCount = source.length;
  let offset = initialOffset;
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = source[index] - offset;
    if (sample < MAX_VALID_SAMPLE && -sample < MAX_VALID_SAMPLE) {
      target[index] = sample;
      offset += sample * OFFSET_RATE;
    }
  }
  return offset;
}

/**
 * Copies `samples` without DC offset, which would hide silence and the pauses in
 * speech. NaN and out-of-range samples become 0, since one would corrupt every
 * running sum after it.
 */
export function* sanitizeSamples(samples: Float32Array): Task<Float32Array> {
  const result = new Float32Array(samples.length);
  // Starting at the first sample keeps an offset from becoming a click.
  let offset = Math.abs(samples[0]) <= 1 ? samples[0] : 0;
  yield* forEachIndex(Math.ceil(samples.length / CHUNK_SIZE), 1, chunkIndex => {
    const start = chunkIndex * CHUNK_SIZE;
    offset = filterChunk(
      result.subarray(start),
      samples.subarray(start, start + CHUNK_SIZE),
      offset,
    );
  });
  return result;
}
