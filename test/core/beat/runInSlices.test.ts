import {runInSlices} from '../../../src/core/beat/runInSlices';

function* yieldUntil(isFinished) {
  while (!isFinished()) {
    yield 0;
  }
  return 'finished';
}

test('timers run between slices', async () => {
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true));
  const task = yieldUntil(() => hasTimerFired);
  expect(await runInSlices(task, new AbortController().signal)).toBe(
    'finished',
  );
});

test('an aborted signal stops the task', async () => {
  const controller = new AbortController();
  const result = runInSlices(
    yieldUntil(() => false),
    controller.signal,
  );
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
});
