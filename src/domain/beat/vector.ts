export type Vector = Float32Array | readonly number[];

export function computeDotProduct(left: Vector, right: Vector): number {
  let total = 0;
  for (let index = left.length - 1; index >= 0; index -= 1) {
    total += left[index] * right[index];
  }
  return total;
}

/** Returns 0 if either vector is all zeros. */
export function computeCosineSimilarity(left: Vector, right: Vector): number {
  const scale = Math.sqrt(
    computeDotProduct(left, left) * computeDotProduct(right, right),
  );
  return scale > 0 ? computeDotProduct(left, right) / scale : 0;
}

/** Adds `source` times `scale` to `target`, in place. */
export function addScaled(
  target: Float32Array,
  source: Vector,
  scale: number = 1,
): void {
  for (let index = target.length - 1; index >= 0; index -= 1) {
    target[index] += source[index] * scale;
  }
}

export function findMaxIndex(values: Vector): number {
  const length = values.length;
  let maxIndex = 0;
  for (let index = 1; index < length; index += 1) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}

/** Linear interpolation at a fractional index; 0 outside `values`. */
export function interpolateAt(values: Vector, position: number): number {
  if (position < 0 || position >= values.length - 1) {
    return 0;
  }
  const index = Math.floor(position);
  const value = values[index];
  return value + (values[index + 1] - value) * (position - index);
}

/** The non-negative remainder of `index` divided by `length`. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

export function getWrapped(values: Vector, index: number): number {
  return values[wrapIndex(index, values.length)];
}

/** Offset, within ±1, of the peak of the parabola through `index` and its neighbours. */
export function findPeakOffset(values: Vector, index: number): number {
  const previous = getWrapped(values, index - 1);
  const next = getWrapped(values, index + 1);
  const curvature = previous - 2 * values[index] + next;
  const offset = curvature < 0 ? (previous - next) / (2 * curvature) : 0;
  return Math.max(-1, Math.min(1, offset));
}
