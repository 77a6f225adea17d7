import {useMemo, useState} from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TimeRange} from '../../../domain/clock/types';
import {DEFAULT_ZOOM, type Viewport} from './useViewport';

const TILE_WIDTH = 240;
/** The playhead's position, as a fraction of the viewport's width. */
export const PLAYHEAD_FRACTION = 0.4;

/** Converts between time and the viewport's pixels on the UI thread. */
export interface TimeAxis {
  width: number;
  zoom: SharedValue<number>;
  /** The distance from time 0 to the viewport's left edge. */
  scrollX: DerivedValue<number>;
}

/** The span to mount: the viewport and at least one tile on each side. */
export interface RenderWindow extends TimeRange {
  /** The zoom, rounded down to a power of two. It selects the level of detail. */
  zoomLevel: number;
  tileMs: number;
}

function getZoomLevel(zoom: number): number {
  'worklet';
  return DEFAULT_ZOOM * 2 ** Math.floor(Math.log2(zoom / DEFAULT_ZOOM));
}

function getTileMs(zoomLevel: number): number {
  'worklet';
  return (TILE_WIDTH / zoomLevel) * 1000;
}

export function useTimeAxis(
  {zoom, playheadMs}: Viewport,
  width: number,
): TimeAxis {
  const scrollX = useDerivedValue(
    () => (playheadMs.get() / 1000) * zoom.get() - width * PLAYHEAD_FRACTION,
  );
  return useMemo(() => ({width, zoom, scrollX}), [width, zoom, scrollX]);
}

export function useZoomLevel(zoom: SharedValue<number>): number {
  const [zoomLevel, setZoomLevel] = useState(DEFAULT_ZOOM);
  useAnimatedReaction(
    () => getZoomLevel(zoom.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setZoomLevel, current);
      }
    },
  );
  return zoomLevel;
}

/** Changes only when the playhead enters another tile or zoom level. */
export function useRenderWindow(
  {zoom, playheadMs}: Viewport,
  width: number,
): RenderWindow {
  const [tile, setTile] = useState({zoomLevel: DEFAULT_ZOOM, index: 0});

  useAnimatedReaction(
    () => {
      const zoomLevel = getZoomLevel(zoom.get());
      return {
        zoomLevel,
        index: Math.floor(playheadMs.get() / getTileMs(zoomLevel)),
      };
    },
    (current, previous) => {
      if (
        current.zoomLevel !== previous?.zoomLevel ||
        current.index !== previous.index
      ) {
        scheduleOnRN(setTile, current);
      }
    },
  );

  const {zoomLevel, index} = tile;
  const tilesBefore = Math.ceil((width * PLAYHEAD_FRACTION) / TILE_WIDTH) + 1;
  const tilesAfter =
    Math.ceil((width * (1 - PLAYHEAD_FRACTION)) / TILE_WIDTH) + 1;
  return useMemo(() => {
    const tileMs = getTileMs(zoomLevel);
    return {
      startMs: Math.max(0, index - tilesBefore) * tileMs,
      endMs: (index + 1 + tilesAfter) * tileMs,
      zoomLevel,
      tileMs,
    };
  }, [zoomLevel, index, tilesBefore, tilesAfter]);
}
