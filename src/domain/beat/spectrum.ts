import FFT from 'fft.js';

/** Returns interleaved real and imaginary parts, valid until the next call. */
export type SpectrumReader = (centerIndex: number) => Float64Array;

/** Creates a reader of Hann-windowed spectra, zero-padded outside `samples`. */
export function createSpectrumReader(
  samples: Float32Array,
  windowSize: number,
): SpectrumReader {
  const fft = new FFT(windowSize);
  // Scaled so that a full-scale sine has a magnitude of 1.
  const hannWindow = new Float64Array(windowSize).map(
    (_, index) =>
      (2 - 2 * Math.cos((2 * Math.PI * index) / windowSize)) / windowSize,
  );
  const input = new Float64Array(windowSize);
  const output = new Float64Array(2 * windowSize);
  return centerIndex => {
    applyWindow(input, samples, centerIndex - windowSize / 2, hannWindow);
    fft.realTransform(output, input);
    return output;
  };
}

function applyWindow(
  target: Float64Array,
  samples: Float32Array,
  offset: number,
  weights: Float64Array,
): void {
  const start = Math.max(0, -offset);
  const end = Math.min(target.length, samples.length - offset);
  if (end - start < target.length) {
    target.fill(0);
  }
  for (let index = start; index < end; index += 1) {
    target[index] = samples[offset + index] * weights[index];
  }
}
