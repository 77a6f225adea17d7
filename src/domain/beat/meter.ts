import mean from 'lodash/mean';
import range from 'lodash/range';
import {measureChordChange, type CumulativeChroma} from './chroma';
import {fitGrid} from './grid';
import type {Onsets} from './onsets';
import {mapIndexes, mapTasks, type Task} from './task';
import type {BeatRun} from './types';
import {computeDotProduct, findMaxIndex, interpolateAt} from './vector';

export interface Meter {
  beatsPerCount: number;
  /** Index of the run's first beat that is a count 1. */
  firstOneIndex: number;
}

function standardize(values: readonly number[]): number[] {
  const average = mean(values);
  const centered = values.map(value => value - average);
  const deviation = Math.sqrt(
    computeDotProduct(centered, centered) / values.length,
  );
  return deviation > 0 ? centered.map(value => value / deviation) : centered;
}

function averageByPosition(
  values: readonly number[],
  cycleLength: number,
): number[] {
  return range(cycleLength).map(
    position =>
      mean(values.filter((_, index) => index % cycleLength === position)) || 0,
  );
}

export function* findMeter(
  onsets: Onsets,
  chroma: CumulativeChroma,
  run: BeatRun,
): Task<Meter> {
  const {period} = fitGrid(run);
  const features = [
    (frame: number) => measureChordChange(chroma, frame, 2 * period),
    (frame: number) => measureChordChange(chroma, frame, 4 * period),
    (frame: number) =>
      Math.max(
        ...[-1, 0, 1].map(step => interpolateAt(onsets.low, frame + step)),
      ),
  ];
  const [half, bar, bass] = yield* mapTasks(features, function* (measure) {
    return standardize(
      yield* mapIndexes(run.length, 100, index => measure(run[index].frame)),
    );
  });
  const accents = run.map(
    (_, index) => half[index] + bar[index] + 0.75 * bass[index],
  );
  const triple = averageByPosition(accents, 3);
  const quadruple = averageByPosition(accents, 4);
  const bars =
    Math.max(...triple) > 1.5 * Math.max(...quadruple) ? triple : quadruple;
  const downbeat = findMaxIndex(bars);
  const phrases = averageByPosition(accents, 2 * bars.length);
  return {
    beatsPerCount: phrases.length,
    firstOneIndex:
      phrases[downbeat + bars.length] > phrases[downbeat] + 1
        ? downbeat + bars.length
        : downbeat,
  };
}
