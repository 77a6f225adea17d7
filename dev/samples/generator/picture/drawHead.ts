import range from 'lodash/range';
import {transformPoint, type Joint, type Skeleton} from '../motion/skeleton';
import {
  addVectors,
  rotateVector,
  scaleVector,
  type Vector,
} from '../motion/vector';
import type {Outfit} from './palettes';
import {
  drawSphere,
  drawTube,
  mixColors,
  shadeColor,
  type Sphere,
} from './shapes';

const FACE_RADIUS = 0.088;
const EYE_COLOR = '#22141a';
/** A feature turned further than this from the camera is hidden. */
const MAX_VISIBLE_DEGREES = 72;

function drawBackHair(head: Joint, hairLag: Vector, outfit: Outfit): string {
  const createLock = (
    offset: Vector,
    radius: number,
    lagRatio: number,
  ): Sphere => [
    addVectors(transformPoint(head, offset), scaleVector(hairLag, lagRatio)),
    radius,
  ];
  switch (outfit.hairstyle) {
    case 'bun':
      return (
        drawSphere(createLock([0, 0.135, -0.06], 0.058, 0.12), outfit.hair) +
        drawSphere(createLock([0, 0.088, -0.04], 0.044, 0), outfit.trim)
      );
    case 'curls': {
      const [center] = createLock([0, 0.04, -0.03], 0, 0.15);
      const curls = range(0, 360, 30).map(angle =>
        drawSphere(
          [addVectors(center, rotateVector([0.1, 0, 0], [0, 0, angle])), 0.046],
          outfit.hair,
        ),
      );
      return drawSphere([center, 0.11], outfit.hair) + curls.join('');
    }
    case 'ponytail':
      return (
        drawTube(
          [
            createLock([0, 0.09, -0.085], 0.024, 0),
            createLock([0, 0.105, -0.135], 0.036, 0.12),
            createLock([0, 0.06, -0.18], 0.044, 0.35),
            createLock([0, -0.03, -0.195], 0.038, 0.7),
            createLock([0, -0.11, -0.19], 0.024, 1.1),
            createLock([0, -0.18, -0.205], 0.006, 1.6),
          ],
          outfit.hair,
        ) + drawSphere(createLock([0, 0.088, -0.088], 0.027, 0), outfit.trim)
      );
  }
}

/** A stroke on the face. Each point is a longitude from the nose and a height. */
function drawFeature(
  head: Joint,
  points: [degrees: number, height: number][],
  radius: number,
  color: string,
): string {
  const spheres = points
    .filter(
      ([degrees]) => Math.abs(degrees + head.rotation[1]) < MAX_VISIBLE_DEGREES,
    )
    .map(([degrees, height]): Sphere => [
      transformPoint(
        head,
        rotateVector([0, height, FACE_RADIUS - 0.006], [0, degrees, 0]),
      ),
      radius,
    ]);
  return drawTube(spheres, color);
}

function drawFace(head: Joint, outfit: Outfit): string {
  const lipColor = mixColors(outfit.skin, '#8c1030', 0.7);
  return [
    drawTube(
      [
        [head.position, FACE_RADIUS],
        [transformPoint(head, [0, -0.045, 0.014]), 0.068],
        [transformPoint(head, [0, -0.085, 0.04]), 0.034],
      ],
      outfit.skin,
    ),
    drawSphere(
      [transformPoint(head, [0, -0.03, 0.09]), 0.011],
      shadeColor(outfit.skin),
    ),
    drawSphere([transformPoint(head, [0, -0.025, 0.09]), 0.012], outfit.skin),
    ...[-1, 1].flatMap(side => [
      drawFeature(
        head,
        [
          [side * 25, 0.002],
          [side * 25, -0.004],
        ],
        0.0085,
        EYE_COLOR,
      ),
      drawFeature(
        head,
        [
          [side * 15, 0.026],
          [side * 27, 0.03],
          [side * 38, 0.025],
        ],
        0.0035,
        outfit.hair,
      ),
    ]),
    drawFeature(
      head,
      [
        [-16, -0.056],
        [-7, -0.065],
        [7, -0.065],
        [16, -0.056],
      ],
      0.0055,
      lipColor,
    ),
  ].join('');
}

/** Hair swept from a parting, over each temple, to the nape. */
function drawHairline(head: Joint, outfit: Outfit): string {
  const sides = [-1, 1].map(side => {
    const spheres: Sphere[] = [
      [transformPoint(head, [0, 0.082, 0.04]), 0.028],
      [transformPoint(head, [side * 0.045, 0.07, 0.026]), 0.032],
      [transformPoint(head, [side * 0.074, 0.036, -0.004]), 0.026],
      [transformPoint(head, [side * 0.082, -0.008, -0.026]), 0.017],
    ];
    const isTurnedAway = side * head.rotation[1] > 20;
    return drawTube(isTurnedAway ? spheres.slice(0, 2) : spheres, outfit.hair);
  });
  // More of the back of the head shows as the face turns to either side.
  const [faceX] = rotateVector([0, 0, 1], head.rotation);
  const backOfHead: Sphere = [
    addVectors(head.position, [-Math.sign(faceX) * 0.074, 0.016, 0]),
    Math.abs(faceX) * 0.054,
  ];
  return sides.join('') + drawSphere(backOfHead, outfit.hair);
}

/** `hairLag` is the displacement of loose hair that trails the head. */
export function drawHead(
  {head, neck, chest}: Skeleton,
  hairLag: Vector,
  outfit: Outfit,
): string {
  return [
    drawBackHair(head, hairLag, outfit),
    drawSphere([transformPoint(head, [0, 0.018, -0.016]), 0.1], outfit.hair),
    drawTube(
      [
        [transformPoint(chest, [0, 0.155, 0.018]), 0.046],
        [neck.position, 0.036],
        [transformPoint(head, [0, -0.06, -0.012]), 0.034],
      ],
      mixColors(outfit.skin, shadeColor(outfit.skin), 0.6),
    ),
    drawFace(head, outfit),
    drawHairline(head, outfit),
  ].join('');
}
