import {createSteadySections} from '../../../src/domain/count/section';
import {changeDuration} from '../../../src/domain/routine/changeDuration';
import {revertEdit} from '../../../src/domain/routine/revertEdit';
import {buildRoutine} from '../../support/records';
import {buildClip, buildCue} from '../../support/timelineRecords';

const clip = buildClip();
const note = {id: 'note', atMs: 9000, scope: 'count', text: 'Hit'} as const;
const before = buildRoutine({
  clips: [clip],
  cues: [buildCue()],
  countNotes: [note],
  musicPath: 'media/old.mp3',
});
const clipRemoval = {before, after: {...before, clips: []}};
const musicReplacement = {
  before,
  after: {...changeDuration(before, 3000).routine, musicPath: 'media/new.wav'},
};

function revertAfter(edit, laterChanges = {}) {
  return revertEdit({...edit.after, ...laterChanges}, edit, () => true);
}

test('restores everything that shorter music cut', () => {
  expect(revertAfter(musicReplacement)).toEqual(before);
});

test('keeps a count note written since', () => {
  const countNotes = [
    {...note, text: 'Freeze'},
    {...note, id: 'new'},
  ];
  expect(revertAfter(clipRemoval, {countNotes})).toEqual({
    ...before,
    countNotes,
  });
});

test('keeps a count correction made since', () => {
  const edit = {before, after: {...before, cues: [...before.cues, buildCue()]}};
  const correction = {
    sections: createSteadySections(124, 0),
    clips: [{...clip, endMs: 3871}],
  };
  expect(revertAfter(edit, correction)).toEqual({...before, ...correction});
});

test('leaves a moved clip that a correction has retimed since', () => {
  const edit = {before, after: {...before, clips: [{...clip, endMs: 8000}]}};
  expect(revertAfter(edit, {clips: [{...clip, endMs: 7742}]})).toBeNull();
});

test('does not restore the clip of a deleted move', () => {
  expect(revertEdit(clipRemoval.after, clipRemoval, () => false)).toBeNull();
});

test('does not restore a clip that would now overlap another', () => {
  expect(
    revertAfter(clipRemoval, {
      clips: [buildClip({startMs: 3871, endMs: 8000})],
    }),
  ).toBeNull();
});

test('restores the previous counts with the previous music', () => {
  expect(
    revertAfter(musicReplacement, {
      sections: createSteadySections(97, 0),
      countSource: 'detected',
    }),
  ).toEqual(before);
});

test('keeps counts set by hand when the music is restored', () => {
  const sections = createSteadySections(97, 0);
  expect(revertAfter(musicReplacement, {sections})).toEqual({
    ...before,
    sections,
  });
});
