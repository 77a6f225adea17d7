/** Metres: x towards the dancer's left, y up, z the way she faces. */
export type Vector = readonly [x: number, y: number, z: number];

/** Degrees: pitch leans forward, yaw turns left, roll lifts the left side. */
export type Rotation = readonly [pitch: number, yaw: number, roll: number];

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function scaleVector([x, y, z]: Vector, factor: number): Vector {
  return [x * factor, y * factor, z * factor];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return addVectors(a, scaleVector(b, -1));
}

export function interpolateVectors(
  a: Vector,
  b: Vector,
  ratio: number,
): Vector {
  return addVectors(a, scaleVector(subtractVectors(b, a), ratio));
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.hypot(...vector));
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function rotateInPlane(
  a: number,
  b: number,
  degrees: number,
): [number, number] {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [a * cosine - b * sine, a * sine + b * cosine];
}

export function rotateVector(
  vector: Vector,
  [pitch, yaw, roll]: Rotation,
): Vector {
  let [x, y, z] = vector;
  [x, y] = rotateInPlane(x, y, roll);
  [y, z] = rotateInPlane(y, z, pitch);
  [z, x] = rotateInPlane(z, x, yaw);
  return [x, y, z];
}
