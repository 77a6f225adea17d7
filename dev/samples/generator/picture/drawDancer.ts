import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {getPoseAt, type Choreography} from '../motion/choreography';
import {solveSkeleton, transformPoint, type Skeleton} from '../motion/skeleton';
import {subtractVectors, type Vector} from '../motion/vector';
import {drawHead} from './drawHead';
import {drawArm, drawLeg} from './drawLimbs';
import {drawTorso} from './drawTorso';
import type {Outfit} from './palettes';
import {projectPoint} from './projection';

const HAIR_LAG_MS = 55;
/** A shoulder this far behind the chest, in metres, is drawn behind the torso. */
const FAR_ARM_DEPTH = 0.06;
const SHADOW_GRADIENT =
  '<radialGradient id="shadow"><stop offset="0.3" stop-color="#140a1e"/><stop offset="1" stop-color="#140a1e" stop-opacity="0"/></radialGradient>';

function drawShadow([x, , z]: Vector, radius: number, opacity: number): string {
  const center = projectPoint([x, 0, z]);
  const radiusX = radius * center.scale;
  return `<ellipse cx="${center.x.toFixed(1)}" cy="${center.y.toFixed(1)}" rx="${radiusX.toFixed(1)}" ry="${(radiusX * 0.26).toFixed(1)}" fill="url(#shadow)" opacity="${opacity.toFixed(2)}"/>`;
}

function drawFloorShadows({pelvis, legs}: Skeleton): string {
  const footShadows = legs.map(({end, footRotation}) => {
    const sole = transformPoint(
      {position: end, rotation: footRotation},
      [0, -0.085, 0.07],
    );
    return drawShadow(sole, 0.17, Math.max(0, 0.42 - sole[1] * 1.6));
  });
  return (
    SHADOW_GRADIENT +
    drawShadow(pelvis.position, 0.56, 0.26) +
    footShadows.join('')
  );
}

/** The dancer at `timeMs`, as SVG elements ordered from back to front. */
export function drawDancer(
  choreography: Choreography,
  outfit: Outfit,
  timeMs: number,
): string {
  const skeleton = solveSkeleton(getPoseAt(choreography, timeMs));
  const earlierSkeleton = solveSkeleton(
    getPoseAt(choreography, Math.max(0, timeMs - HAIR_LAG_MS)),
  );
  const hairLag = subtractVectors(
    earlierSkeleton.head.position,
    skeleton.head.position,
  );
  const [farArms, nearArms] = partition(
    [
      {arm: skeleton.leftArm},
      {arm: skeleton.rightArm, sleeve: outfit.rightSleeve},
    ],
    ({arm}) => arm.root[2] < skeleton.neck.position[2] - FAR_ARM_DEPTH,
  );
  const legs = sortBy(skeleton.legs, leg => leg.root[2] * 3 + leg.middle[2]);
  return [
    drawFloorShadows(skeleton),
    ...farArms.map(({arm, sleeve}) => drawArm(arm, outfit, sleeve)),
    ...legs.map(leg => drawLeg(leg, outfit)),
    drawTorso(skeleton, outfit),
    drawHead(skeleton, hairLag, outfit),
    ...nearArms.map(({arm, sleeve}) => drawArm(arm, outfit, sleeve)),
  ].join('');
}
