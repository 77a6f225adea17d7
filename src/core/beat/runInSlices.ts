import type {Task} from '../../domain/beat/task';

/** Half a frame at 60 Hz, which leaves the rest for touches and rendering. */
const SLICE_DURATION_MS = 8;

/** Runs `task` between other work on the JS thread. Rejects once `signal` aborts. */
export async function runInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  onProgress?: (progress: number) => void,
): Promise<Result> {
  while (!signal.aborted) {
    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadline) {
      step = task.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
    await new Promise<void>(resolve => setTimeout(resolve));
  }
  throw new Error('The task stopped because signal was aborted');
}
