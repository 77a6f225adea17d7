import {
  createSection,
  createSteadySections,
} from '../../../src/domain/count/section';
import {changeDuration} from '../../../src/domain/routine/changeDuration';
import {
  addMoveClip,
  duplicateClip,
  resizeClip,
  shiftClip,
} from '../../../src/domain/routine/clipEdits';
import {shiftCue} from '../../../src/domain/routine/cueEdits';
import {
  addTrack,
  moveClipToTrack,
  removeTrack,
} from '../../../src/domain/routine/trackEdits';
import {buildMove, buildRoutine} from '../../support/records';
import {buildClip, buildCue} from '../../support/timelineRecords';

const TEMPO_CHANGE = [createSection(), createSection({startMs: 4000, bpm: 90})];
const ONE_EIGHT_MOVE = buildMove({
  sections: createSteadySections(100, 0),
  durationMs: 5000,
});
const clip = buildClip();

function addMoveAt(startMs, clips = []) {
  return addMoveClip(buildRoutine({clips}), ONE_EIGHT_MOVE, {
    id: 'new',
    track: 0,
    startMs,
  });
}

function getLastClip(result) {
  return result.routine.clips.at(-1);
}

describe('adding a move', () => {
  test('starts on the nearest count and lasts for its whole eights', () => {
    expect(getLastClip(addMoveAt(2100))).toMatchObject({
      startMs: 2000,
      endMs: 6000,
    });
  });

  test('follows the clip under the playhead', () => {
    expect(getLastClip(addMoveAt(1000, [clip]))).toMatchObject({
      startMs: 4000,
      endMs: 8000,
    });
  });

  test('is shortened to the gap', () => {
    expect(
      getLastClip(addMoveAt(0, [buildClip({startMs: 1500})])),
    ).toMatchObject({startMs: 0, endMs: 1500});
  });

  test('is refused when the rest of the track is full', () => {
    expect(addMoveAt(0, [buildClip({endMs: 60_000})])).toEqual({
      ok: false,
      reason: 'trackFull',
    });
  });
});

test('a repeated clip keeps its counts at another tempo', () => {
  const routine = buildRoutine({clips: [clip], sections: TEMPO_CHANGE});
  expect(getLastClip(duplicateClip(routine, clip, 'new'))).toMatchObject({
    startMs: 4000,
    endMs: 9334,
  });
});

test('shifting a clip into its neighbour is refused', () => {
  const routine = buildRoutine({
    clips: [clip, buildClip({startMs: 4000, endMs: 8000})],
  });
  expect(shiftClip(routine, clip, 1)).toEqual({
    ok: false,
    reason: 'clipsOverlap',
  });
});

test('shifting a clip before the start is refused', () => {
  expect(shiftClip(buildRoutine({clips: [clip]}), clip, -1)).toEqual({
    ok: false,
    reason: 'clipOutOfRange',
  });
});

test('shortening a one-count clip is refused', () => {
  const shortClip = buildClip({endMs: 500});
  expect(resizeClip(buildRoutine({clips: [shortClip]}), shortClip, -1)).toEqual(
    {ok: false, reason: 'clipTooShort'},
  );
});

test('shifting a cue past the music is refused', () => {
  const cue = buildCue({atMs: 59_500});
  expect(shiftCue(buildRoutine({cues: [cue]}), cue, 1)).toEqual({
    ok: false,
    reason: 'cueOutOfRange',
  });
});

describe('tracks', () => {
  test('a fifth is refused', () => {
    expect(addTrack(buildRoutine({trackNames: ['', '', '', '']}))).toEqual({
      ok: false,
      reason: 'trackOutOfRange',
    });
  });

  test('moving a clip below the last track creates a track', () => {
    expect(
      moveClipToTrack(buildRoutine({clips: [clip]}), clip, 1),
    ).toMatchObject({routine: {trackNames: ['', ''], clips: [{track: 1}]}});
  });

  test('removing one renumbers the clips below it', () => {
    const lowerClip = buildClip({track: 1});
    const routine = buildRoutine({
      trackNames: ['Lead', 'Follow'],
      clips: [clip, lowerClip],
    });
    expect(removeTrack(routine, 0)).toMatchObject({
      routine: {trackNames: ['Follow'], clips: [{id: lowerClip.id, track: 0}]},
    });
  });
});

describe('a shorter duration', () => {
  const routine = buildRoutine({
    sections: TEMPO_CHANGE,
    clips: [clip, buildClip({startMs: 4000, endMs: 8000})],
    cues: [buildCue({atMs: 1000}), buildCue()],
    countNotes: [{id: 'note', atMs: 9000, scope: 'count', text: 'Hit'}],
  });

  test('reports every item that it affects', () => {
    expect(changeDuration(routine, 3000).overflow).toEqual({
      removedClips: 1,
      shortenedClips: 1,
      removedCues: 1,
      removedSections: 1,
      movedNotes: 1,
    });
  });

  test('keeps the text of a count note past the end', () => {
    expect(changeDuration(routine, 3000).routine.countNotes).toMatchObject([
      {atMs: 2999, text: 'Hit'},
    ]);
  });
});
