import noop from 'lodash/noop';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import {findOrphanedVideos} from '../../../src/core/media';
import {updateMoveDraft} from '../../../src/core/move';
import {commitMoveDraft} from '../../../src/core/move/commitMoveDraft';
import {chooseFrameCover} from '../../../src/core/move/draftCover';
import {startTake} from '../../../src/core/move/takes';
import {saveSet} from '../../../src/core/slices/sets.slice';
import {buildSet} from '../../support/records';
import {flushPromises} from '../persistence/device';
import {launchCaptureApp} from './app';

async function filmClip(app) {
  const {result, stopRecording} = await app.dispatch(
    startTake(app.camera.recorder),
  );
  stopRecording();
  return (await result).draftId;
}

async function importClip(app) {
  const [{draftId}] = await app.importVideos([
    app.mediaPicker.createPickedFile('clip.m4v'),
  ]);
  return draftId;
}

/** Adds a move. The write numbered `crashWriteNumber` and all later ones fail. */
async function addMove(createDraft, crashWriteNumber) {
  const app = await launchCaptureApp();
  await app.saveActions(saveSet(buildSet()));
  const initialWriteCount = app.faults.writes.getCount();
  app.faults.writes.failFrom(crashWriteNumber);

  async function runSteps() {
    const draftId = await createDraft(app);
    await app.saveActions();
    await app.saveActions(updateMoveDraft(draftId, {name: 'Body roll'}));
    await app.dispatch(chooseFrameCover(draftId, 3400));
    await app.dispatch(commitMoveDraft(draftId));
  }
  await runSteps().catch(noop);
  await flushPromises();
  return {app, writeCount: app.faults.writes.getCount() - initialWriteCount};
}

/** Names what a restart finds. */
async function restartAndClassify(app) {
  app.faults.writes.clearFaults();
  const {store} = await app.launchApp();
  const {moves, moveDrafts} = store.getState();
  const paths = app.files.listAllPaths();
  const hasFiles = record =>
    paths.includes(record.videoPath) && paths.includes(record.coverPath);
  const isWhole = move =>
    hasFiles(move) && move.name === 'Body roll' && move.coverSource === 'frame';
  const findings = [
    ...Object.values(moves).map(move =>
      isWhole(move) ? 'move' : 'broken move',
    ),
    ...Object.values(moveDrafts).map(draft =>
      hasFiles(draft) ? 'draft' : 'broken draft',
    ),
    ...(await store.dispatch(findOrphanedVideos())).map(() => 'offered video'),
  ];
  return findings.join(' and ') || 'nothing';
}

test.each([
  ['a take', filmClip, ['offered video', 'draft', 'move']],
  // "nothing" loses no work, because the original is still in Photos.
  ['an import', importClip, ['nothing', 'offered video', 'draft', 'move']],
])(
  'a crash at any write of %s leaves one whole result',
  async (_name, createDraft, expected) => {
    const {writeCount} = await addMove(createDraft, Infinity);

    const outcomes = [];
    for (const writeNumber of range(1, writeCount + 2)) {
      const {app} = await addMove(createDraft, writeNumber);
      outcomes.push(await restartAndClassify(app));
    }

    expect(uniq(outcomes)).toEqual(expected);
  },
);
