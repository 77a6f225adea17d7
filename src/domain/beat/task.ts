/** A resumable computation that yields its progress, from 0 to 1. */
export type Task<Result> = Generator<number, Result>;

/** Runs `task`, mapping its progress onto the range `from` to `to`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  from: number,
  to: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield Math.min(to, from + step.value * (to - from));
    step = task.next();
  }
  return step.value;
}

/** Calls `visit` for each index below `count`, yielding every `chunkSize`. */
export function* forEachIndex(
  count: number,
  chunkSize: number,
  visit: (index: number) => void,
): Task<void> {
  for (let start = 0; start < count; start += chunkSize) {
    const end = Math.min(count, start + chunkSize);
    for (let index = start; index < end; index += 1) {
      visit(index);
    }
    yield end / count;
  }
}

/** Collects the results of `compute`, yielding every `chunkSize` indexes. */
export function* mapIndexes<Result>(
  count: number,
  chunkSize: number,
  compute: (index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  yield* forEachIndex(count, chunkSize, index => results.push(compute(index)));
  return results;
}

/** Runs one task per item in order, each with an equal share of progress. */
export function* mapTasks<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item, index: number) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += 1) {
    const task = createTask(items[index], index);
    const from = index / items.length;
    results.push(yield* scaleProgress(task, from, (index + 1) / items.length));
  }
  return results;
}
