import range from 'lodash/range';
import type {Vector} from '../motion/vector';
import type {Palette} from './palettes';
import {projectPoint} from './projection';
import {
  drawPolygon,
  drawSphere,
  drawTube,
  mixColors,
  shadeColor,
} from './shapes';

const WALL_Z = -1.5;
const FLOOR_FRONT_Z = 2.6;
const ROOM_HALF_WIDTH = 3.6;
const BOARD_WIDTH = 0.2;
const BOARD_LENGTH = 1.2;

function drawWallPanel(
  left: number,
  right: number,
  bottom: number,
  top: number,
  fill: string,
): string {
  const corners: Vector[] = [
    [left, bottom, WALL_Z],
    [right, bottom, WALL_Z],
    [right, top, WALL_Z],
    [left, top, WALL_Z],
  ];
  return drawPolygon(corners.map(projectPoint), fill);
}

function drawFloor({floor, lamp}: Palette): string {
  const boards = range(-ROOM_HALF_WIDTH, ROOM_HALF_WIDTH, BOARD_WIDTH).flatMap(
    (left, column) => {
      const firstZ = WALL_Z - ((column * 0.45) % BOARD_LENGTH);
      return range(firstZ, FLOOR_FRONT_Z, BOARD_LENGTH).map((startZ, row) => {
        const right = left + BOARD_WIDTH - 0.005;
        const back = Math.max(startZ, WALL_Z);
        const front = startZ + BOARD_LENGTH - 0.008;
        const corners: Vector[] = [
          [left, 0, back],
          [right, 0, back],
          [right, 0, front],
          [left, 0, front],
        ];
        const tint = ((column * 7 + row * 3) % 5) * 0.016;
        return drawPolygon(
          corners.map(projectPoint),
          mixColors(floor, lamp, tint),
        );
      });
    },
  );
  return (
    drawWallPanel(-ROOM_HALF_WIDTH, ROOM_HALF_WIDTH, -3, 0, shadeColor(floor)) +
    boards.join('')
  );
}

function drawBarre({wall, lamp}: Palette): string {
  const brackets = [-3, -1.25, 1.25, 3].map(x =>
    drawWallPanel(x - 0.012, x + 0.012, 0.66, 0.98, shadeColor(wall)),
  );
  const rails = [0.72, 0.95].map(
    y =>
      drawWallPanel(
        -ROOM_HALF_WIDTH,
        ROOM_HALF_WIDTH,
        y - 0.05,
        y - 0.02,
        '#00000012',
      ) +
      drawWallPanel(
        -ROOM_HALF_WIDTH,
        ROOM_HALF_WIDTH,
        y,
        y + 0.03,
        mixColors(wall, lamp, 0.55),
      ),
  );
  return [...brackets, ...rails].join('');
}

function drawWindow(centerX: number, {wall, lamp}: Palette): string {
  const panes = [-0.4, 0.015].flatMap(left =>
    [1.2, 1.62, 2.04].map(bottom =>
      drawWallPanel(
        centerX + left,
        centerX + left + 0.385,
        bottom,
        bottom + 0.39,
        lamp,
      ),
    ),
  );
  return [
    drawSphere([[centerX, 1.8, WALL_Z], 1.2], 'url(#glow)'),
    drawWallPanel(centerX - 0.44, centerX + 0.44, 1.16, 2.47, shadeColor(wall)),
    ...panes,
  ].join('');
}

function drawLamp(x: number, y: number, {wall, lamp}: Palette): string {
  const z = -0.9;
  const cordColor = mixColors(wall, '#000000', 0.5);
  return [
    drawSphere([[x, y, z], 0.5], 'url(#glow)'),
    drawTube(
      [
        [[x, 4, z], 0.005],
        [[x, y, z], 0.005],
      ],
      cordColor,
    ),
    drawTube(
      [
        [[x, y + 0.1, z], 0.02],
        [[x, y, z], 0.035],
      ],
      cordColor,
    ),
    drawSphere([[x, y, z], 0.075], lamp),
  ].join('');
}

/** The static background, as SVG elements. */
export function drawStudio(palette: Palette): string {
  const {wall, mural, lamp} = palette;
  return [
    `<radialGradient id="glow"><stop stop-color="${lamp}" stop-opacity="0.45"/><stop offset="0.5" stop-color="${lamp}" stop-opacity="0.16"/><stop offset="1" stop-color="${lamp}" stop-opacity="0"/></radialGradient>`,
    `<linearGradient id="wall" x2="0" y2="1"><stop stop-color="${shadeColor(shadeColor(wall))}"/><stop offset="0.6" stop-color="${wall}"/></linearGradient>`,
    `<linearGradient id="mural" x2="0" y2="1"><stop stop-color="${mural}"/><stop offset="1" stop-color="${mixColors(mural, wall, 0.5)}"/></linearGradient>`,
    drawWallPanel(-ROOM_HALF_WIDTH, ROOM_HALF_WIDTH, 0, 4, 'url(#wall)'),
    drawSphere([[0, 1.1, WALL_Z], 1.9], 'url(#glow)'),
    drawSphere([[0, 0.92, WALL_Z], 1.08], 'url(#mural)'),
    ...[-2.05, 2.05].map(x => drawWindow(x, palette)),
    drawBarre(palette),
    drawFloor(palette),
    drawWallPanel(-ROOM_HALF_WIDTH, ROOM_HALF_WIDTH, 0, 0.08, shadeColor(wall)),
    `<ellipse cy="${projectPoint([0, 0, 0.1]).y}" rx="1600" ry="400" fill="url(#glow)"/>`,
    drawLamp(-0.8, 2.42, palette),
    drawLamp(0, 2.62, palette),
    drawLamp(0.8, 2.42, palette),
  ].join('');
}
