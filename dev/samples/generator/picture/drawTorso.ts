import {transformPoint, type Joint, type Skeleton} from '../motion/skeleton';
import {rotateVector, toRadians} from '../motion/vector';
import type {Outfit} from './palettes';
import {projectPoint, type Point} from './projection';
import {drawPolygon, shadeColor} from './shapes';

const SHADE_START_RATIO = 0.84;

/** The two silhouette points of a horizontal slice through the torso. */
interface CrossSection {
  left: Point;
  right: Point;
}

function getCrossSection(
  joint: Joint,
  height: number,
  halfWidth: number,
  halfDepth: number,
  forwardOffset: number = 0,
): CrossSection {
  const center = projectPoint(
    transformPoint(joint, [0, height, forwardOffset]),
  );
  const yaw = toRadians(joint.rotation[1]);
  const radius =
    Math.hypot(halfWidth * Math.cos(yaw), halfDepth * Math.sin(yaw)) *
    center.scale;
  const [upX, upY] = rotateVector([0, 1, 0], joint.rotation);
  const tilt = Math.atan2(upX, upY);
  const offsetX = radius * Math.cos(tilt);
  const offsetY = radius * Math.sin(tilt);
  return {
    left: {x: center.x - offsetX, y: center.y - offsetY},
    right: {x: center.x + offsetX, y: center.y + offsetY},
  };
}

function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  return {
    x: from.x + (to.x - from.x) * ratio,
    y: from.y + (to.y - from.y) * ratio,
  };
}

/** One pass of Chaikin's corner cutting, which keeps both end points. */
function smoothPolyline(points: Point[]): Point[] {
  const innerPoints = points
    .slice(1)
    .flatMap((point, index) =>
      [0.25, 0.75].map(ratio => interpolatePoints(points[index], point, ratio)),
    );
  return [points[0], ...innerPoints, points[points.length - 1]];
}

function drawBand(sections: CrossSection[], color: string): string {
  const getEdge = (ratio: number): Point[] =>
    smoothPolyline(
      smoothPolyline(
        sections.map(({left, right}) => interpolatePoints(left, right, ratio)),
      ),
    );
  const rightEdge = getEdge(1).reverse();
  return (
    drawPolygon([...getEdge(0), ...rightEdge], color) +
    drawPolygon(
      [...getEdge(SHADE_START_RATIO), ...rightEdge],
      shadeColor(color),
    )
  );
}

export function drawTorso(
  {pelvis, waist, chest}: Skeleton,
  outfit: Outfit,
): string {
  const seat = getCrossSection(pelvis, -0.02, 0.172, 0.108, -0.004);
  const hips = getCrossSection(pelvis, 0.045, 0.166, 0.112, -0.006);
  const waistbandBottom = getCrossSection(pelvis, 0.11, 0.13, 0.09);
  const waistbandTop = getCrossSection(pelvis, 0.135, 0.12, 0.085);
  const midriff = getCrossSection(waist, 0.02, 0.108, 0.078);
  const hem = getCrossSection(waist, 0.055, 0.124, 0.09);
  const ribs = getCrossSection(waist, 0.1, 0.124, 0.092);
  const bust = getCrossSection(chest, 0.02, 0.142, 0.118, 0.016);
  const shoulders = getCrossSection(chest, 0.145, 0.168, 0.066);
  const collar = getCrossSection(chest, 0.18, 0.05, 0.042);
  return [
    drawBand([waistbandBottom, midriff, ribs], outfit.skin),
    drawBand([seat, hips, waistbandBottom, waistbandTop], outfit.trousers),
    drawBand([waistbandBottom, waistbandTop], outfit.trim),
    drawBand([hem, ribs, bust, shoulders, collar], outfit.top),
  ].join('');
}
