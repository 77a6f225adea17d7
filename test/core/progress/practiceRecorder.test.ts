import {createPracticeRecorder} from '../../../src/core/progress/practiceRecorder';
import {MINUTE_MS} from '../../../src/domain/timeUnits';
import {createTestId} from '../../support/records';

function setUpRecorder() {
  const practicesById = {};
  const recorder = createPracticeRecorder({
    createId: createTestId,
    getDetails: () => ({
      refType: 'move',
      refId: 'a',
      refName: 'Jack',
      speed: 1,
    }),
    onCheckpoint: practice => (practicesById[practice.id] = practice),
  });
  function recordMinutes(minutes: number, {isPlaying = true} = {}) {
    recorder.startTimer(isPlaying);
    jest.advanceTimersByTime(minutes * MINUTE_MS);
    recorder.stopTimer();
  }
  return {
    recorder,
    recordMinutes,
    listPractices: () => Object.values(practicesById),
  };
}

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 4, 18)}));
afterEach(() => jest.useRealTimers());

test('nothing is logged before the first play', () => {
  const {recordMinutes, listPractices} = setUpRecorder();

  recordMinutes(3, {isPlaying: false});

  expect(listPractices()).toEqual([]);
});

test('a crash loses less than five seconds', () => {
  const {recorder, listPractices} = setUpRecorder();

  recorder.startTimer(true);
  jest.advanceTimersByTime(64_999);

  expect(listPractices()).toMatchObject([{durationMs: 60_000}]);
});

test('a pause after the first play counts', () => {
  const {recordMinutes, listPractices} = setUpRecorder();

  recordMinutes(2);
  recordMinutes(3, {isPlaying: false});

  expect(listPractices()).toMatchObject([{durationMs: 5 * MINUTE_MS}]);
});

test('a pause counts for at most 15 minutes', () => {
  const {recordMinutes, listPractices} = setUpRecorder();

  recordMinutes(2);
  recordMinutes(480, {isPlaying: false});

  expect(listPractices()).toMatchObject([{durationMs: 17 * MINUTE_MS}]);
});

test('time with the timer stopped is stored as a gap', () => {
  const {recordMinutes, listPractices} = setUpRecorder();
  recordMinutes(2);
  const startMs = Date.now();

  jest.advanceTimersByTime(10 * MINUTE_MS);
  recordMinutes(1);

  expect(listPractices()).toMatchObject([
    {
      durationMs: 3 * MINUTE_MS,
      gaps: [{startMs, endMs: startMs + 10 * MINUTE_MS}],
    },
  ]);
});

test('playing again the next day starts a practice on that day', () => {
  const {recordMinutes, listPractices} = setUpRecorder();
  recordMinutes(6);

  jest.setSystemTime(new Date(2027, 0, 5, 18));
  recordMinutes(6);

  expect(listPractices()).toMatchObject([
    {localDate: '2027-01-04'},
    {localDate: '2027-01-05'},
  ]);
});

test('a practice across midnight belongs to the day on which it started', () => {
  const {recordMinutes, listPractices} = setUpRecorder();
  jest.setSystemTime(new Date(2027, 0, 4, 23, 57));

  recordMinutes(6);

  expect(listPractices()).toMatchObject([
    {localDate: '2027-01-04', durationMs: 6 * MINUTE_MS},
  ]);
});

test.each([-60, 60])(
  'moving the clock by %d minutes does not change the duration',
  minutes => {
    const {recorder, listPractices} = setUpRecorder();
    recorder.startTimer(true);

    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    jest.advanceTimersByTime(MINUTE_MS);

    expect(listPractices()).toMatchObject([{durationMs: MINUTE_MS}]);
  },
);
