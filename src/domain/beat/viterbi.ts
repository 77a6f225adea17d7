import {forEachIndex, type Task} from './task';
import {findMaxIndex, type Vector} from './vector';

export interface TransitionCosts {
  /** Cost of moving between nearby states, indexed by their distance. */
  stepCosts: readonly number[];
  /** Cost of moving between any two states. */
  jumpCost: number;
}

const STATES_PER_CHUNK = 1000;

function advanceScores(
  scores: Float32Array,
  observations: Vector,
  predecessors: Uint16Array,
  {stepCosts, jumpCost}: TransitionCosts,
): Float32Array {
  const stateCount = scores.length;
  const maxStep = stepCosts.length - 1;
  const bestState = findMaxIndex(scores);
  const nextScores = new Float32Array(stateCount);
  for (let state = 0; state < stateCount; state += 1) {
    let predecessor = bestState;
    let maxScore = scores[bestState] - jumpCost;
    for (let step = -maxStep; step <= maxStep; step += 1) {
      const source = (state + step + stateCount) % stateCount;
      const score = scores[source] - stepCosts[step < 0 ? -step : step];
      if (score > maxScore) {
        maxScore = score;
        predecessor = source;
      }
    }
    predecessors[state] = predecessor;
    nextScores[state] = maxScore + observations[state];
  }
  return nextScores;
}

/**
 * Finds the state per step that maximises observation scores less transition
 * costs. The states form a ring.
 */
export function* findBestPath(
  stepCount: number,
  stateCount: number,
  getObservations: (stepIndex: number) => Vector,
  costs: TransitionCosts,
): Task<number[]> {
  const predecessorsByStep: Uint16Array[] = [];
  let scores: Float32Array = new Float32Array(stateCount);
  const chunkSize = Math.ceil(STATES_PER_CHUNK / stateCount);
  yield* forEachIndex(stepCount, chunkSize, stepIndex => {
    const predecessors = new Uint16Array(stateCount);
    scores = advanceScores(
      scores,
      getObservations(stepIndex),
      predecessors,
      costs,
    );
    predecessorsByStep.push(predecessors);
  });
  const path: number[] = [];
  let state = findMaxIndex(scores);
  for (const predecessors of predecessorsByStep.reverse()) {
    path.push(state);
    state = predecessors[state];
  }
  return path.reverse();
}
