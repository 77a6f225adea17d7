import {transformPoint, type Leg, type Limb} from '../motion/skeleton';
import {addVectors, interpolateVectors, type Vector} from '../motion/vector';
import type {Outfit} from './palettes';
import {drawShadedTube, drawSphere, drawTube} from './shapes';

const SHOE_COLOR = '#fdfbf7';

export function drawArm(
  {root, middle, end}: Limb,
  outfit: Outfit,
  longSleeveColor?: string,
): string {
  const getUpperArmPoint = (ratio: number): Vector =>
    interpolateVectors(root, middle, ratio);
  const getForearmPoint = (ratio: number): Vector =>
    interpolateVectors(middle, end, ratio);
  const thumbTip = addVectors(getForearmPoint(1.24), [0, 0.04, 0.01]);

  const upperArm = drawShadedTube(
    [
      [root, 0.043],
      [getUpperArmPoint(0.5), 0.042],
      [middle, 0.033],
    ],
    outfit.skin,
  );
  const shortSleeve =
    drawShadedTube(
      [
        [root, 0.046],
        [getUpperArmPoint(0.36), 0.047],
      ],
      outfit.top,
    ) + drawSphere([root, 0.047], outfit.top);
  const thumb = drawTube(
    [
      [getForearmPoint(1.1), 0.015],
      [thumbTip, 0.009],
    ],
    outfit.skin,
  );
  const forearm = drawShadedTube(
    [
      [middle, 0.033],
      [getForearmPoint(0.28), 0.035],
      [getForearmPoint(0.96), 0.021],
      [getForearmPoint(1.2), 0.03],
      [getForearmPoint(1.44), 0.016],
    ],
    outfit.skin,
  );
  const longSleeve = longSleeveColor
    ? drawTube(
        [
          [root, 0.062],
          [middle, 0.062],
          [getForearmPoint(0.85), 0.05],
        ],
        longSleeveColor,
      )
    : '';
  return upperArm + shortSleeve + thumb + forearm + longSleeve;
}

function drawShoe({end, footRotation}: Leg, outfit: Outfit): string {
  const getFootPoint = (y: number, z: number): Vector =>
    transformPoint({position: end, rotation: footRotation}, [0, y, z]);
  const sole = drawTube(
    [
      [getFootPoint(-0.052, -0.02), 0.04],
      [getFootPoint(-0.054, 0.11), 0.039],
      [getFootPoint(-0.062, 0.155), 0.028],
    ],
    outfit.trim,
  );
  const upper = drawTube(
    [
      [getFootPoint(-0.048, 0.15), 0.028],
      [getFootPoint(-0.036, -0.02), 0.04],
      [getFootPoint(-0.004, 0.004), 0.038],
      [getFootPoint(-0.04, 0.11), 0.037],
    ],
    SHOE_COLOR,
  );
  return sole + upper;
}

export function drawLeg(leg: Leg, outfit: Outfit): string {
  const {root, middle, end} = leg;
  const getShinPoint = (ratio: number): Vector =>
    interpolateVectors(middle, end, ratio);
  const ankle = drawShadedTube(
    [
      [getShinPoint(0.75), 0.031],
      [end, 0.026],
    ],
    outfit.skin,
  );
  const trouserLeg = drawShadedTube(
    [
      [root, 0.091],
      [interpolateVectors(root, middle, 0.3), 0.088],
      [middle, 0.062],
      [getShinPoint(0.35), 0.06],
      [getShinPoint(0.68), 0.048],
      [getShinPoint(0.78), 0.035],
    ],
    outfit.trousers,
  );
  return ankle + drawShoe(leg, outfit) + trouserLeg;
}
