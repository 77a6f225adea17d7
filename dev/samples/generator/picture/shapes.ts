import type {Vector} from '../motion/vector';
import {projectPoint, type Point} from './projection';

const SHADE_COLOR = '#1c1030';

export type Sphere = readonly [center: Vector, radius: number];

/** Both colours are `#rrggbb`, and so is the result. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = Buffer.from(to.slice(1), 'hex');
  const channels = Buffer.from(from.slice(1), 'hex').map((channel, index) =>
    Math.round(channel + (toChannels[index] - channel) * ratio),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function shadeColor(color: string): string {
  return mixColors(color, SHADE_COLOR, 0.2);
}

export function drawPolygon(points: Point[], fill: string): string {
  const coordinates = points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return `<polygon points="${coordinates.join(' ')}" fill="${fill}"/>`;
}

export function drawSphere([center, radius]: Sphere, fill: string): string {
  const {x, y, scale} = projectPoint(center);
  return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${(radius * scale).toFixed(1)}" fill="${fill}"/>`;
}

/** The quadrilateral between the outer tangents of two projected spheres. */
function drawCone(from: Sphere, to: Sphere, fill: string): string {
  const [start, end] = [from, to].map(([center, radius]) => {
    const point = projectPoint(center);
    return {...point, radius: radius * point.scale};
  });
  const distance = Math.hypot(end.x - start.x, end.y - start.y);
  if (distance <= Math.abs(start.radius - end.radius)) {
    return '';
  }
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const spread = Math.acos((start.radius - end.radius) / distance);
  const getTangentPoints = (angle: number): Point[] =>
    [start, end].map(({x, y, radius}) => ({
      x: x + radius * Math.cos(angle),
      y: y + radius * Math.sin(angle),
    }));
  return drawPolygon(
    [
      ...getTangentPoints(direction + spread),
      ...getTangentPoints(direction - spread).reverse(),
    ],
    fill,
  );
}

/** A tapered tube through `spheres`. */
export function drawTube(spheres: Sphere[], fill: string): string {
  const cones = spheres
    .slice(1)
    .map((sphere, index) => drawCone(spheres[index], sphere, fill));
  return [...spheres.map(sphere => drawSphere(sphere, fill)), ...cones].join(
    '',
  );
}

/** A tube lit from the left of the picture. */
export function drawShadedTube(spheres: Sphere[], color: string): string {
  const litSpheres = spheres.map(([[x, y, z], radius]): Sphere => [
    [x - radius * 0.19, y + radius * 0.07, z],
    radius * 0.8,
  ]);
  return drawTube(spheres, shadeColor(color)) + drawTube(litSpheres, color);
}
