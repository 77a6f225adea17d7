import {createSection} from '../../../src/domain/count/section';
import {validateTimeline} from '../../../src/domain/routine/validateTimeline';
import {buildRoutine} from '../../support/records';
import {buildClip, buildCue} from '../../support/timelineRecords';

test.each([
  [
    'clipsOverlap',
    {clips: [buildClip({startMs: 3999, endMs: 8000}), buildClip()]},
  ],
  ['clipTooShort', {clips: [buildClip({endMs: 0})]}],
  ['clipOutOfRange', {clips: [buildClip({endMs: 60_001})]}],
  ['trackOutOfRange', {clips: [buildClip({track: 1})]}],
  ['firstSectionNotAtZero', {sections: [createSection({startMs: 1})]}],
  [
    'sectionsUnsorted',
    {sections: [0, 9000, 8000].map(startMs => createSection({startMs}))},
  ],
  ['cueOutOfRange', {cues: [buildCue({atMs: 60_000})]}],
  ['cueTooShort', {cues: [buildCue({durationMs: 0})]}],
  ['cueTextEmpty', {cues: [buildCue({preset: 'custom', text: ' '})]}],
  [
    'cueTextTooLong',
    {cues: [buildCue({preset: 'custom', text: 'a'.repeat(31)})]},
  ],
])('reports %s', (reason, fields) => {
  expect(validateTimeline(buildRoutine(fields))).toBe(reason);
});

test.each([
  [
    'clips that touch',
    {clips: [buildClip(), buildClip({startMs: 4000, endMs: 60_000})]},
  ],
  [
    'simultaneous clips on two tracks',
    {trackNames: ['', ''], clips: [buildClip(), buildClip({track: 1})]},
  ],
  [
    'a cue of 30 emoji',
    {cues: [buildCue({preset: 'custom', text: '💃'.repeat(30)})]},
  ],
])('accepts %s', (_name, fields) => {
  expect(validateTimeline(buildRoutine(fields))).toBeNull();
});
