import times from 'lodash/times';
import {deleteMove} from '../../../src/core/actions';
import {applyDetection} from '../../../src/core/beat/applyDetection';
import {
  closeMoveDraft,
  cutAnotherMove,
  discardMoveDraft,
  openMoveDraft,
  updateMoveDraft,
} from '../../../src/core/move';
import {
  commitMoveDraft,
  MoveLimitError,
} from '../../../src/core/move/commitMoveDraft';
import {
  chooseFrameCover,
  choosePhotoCover,
  refreshAutomaticCover,
} from '../../../src/core/move/draftCover';
import {commitAction} from '../../../src/core/persistence/confirmSaved';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {createSteadySections} from '../../../src/domain/count/section';
import {buildMove} from '../../support/records';
import {flushPromises} from '../persistence/device';
import {launchCaptureApp} from './app';

let app;
beforeEach(async () => {
  app = await launchCaptureApp();
});

const getDraft = id => app.getState().moveDrafts[id];
const readCover = id => app.files.readFile(getDraft(id).coverPath, 'utf8');
const fillFreeTier = () =>
  app.saveActions(...times(25, () => saveMove(buildMove())));

async function saveImportedMove(changes = {}) {
  const {id} = await app.importFixture();
  app.dispatch(updateMoveDraft(id, changes));
  await app.dispatch(commitMoveDraft(id));
  return app.getState().moves[id];
}

describe('saving', () => {
  test('tidies the name', async () => {
    const move = await saveImportedMove({name: '  Body \t roll '});

    expect(move.name).toBe('Body roll');
  });

  test('refuses a 26th move on the free tier, and keeps its draft', async () => {
    const draft = await app.importFixture();
    await fillFreeTier();

    await expect(app.dispatch(commitMoveDraft(draft.id))).rejects.toThrow(
      MoveLimitError,
    );
    expect(getDraft(draft.id)).toEqual(draft);
  });

  test('accepts an edit above the free limit', async () => {
    const {id} = await saveImportedMove();
    await fillFreeTier();
    await app.saveActions(
      openMoveDraft(id),
      updateMoveDraft(id, {notes: 'Stay low'}),
    );

    await app.dispatch(commitMoveDraft(id));

    expect(app.getState().moves[id].notes).toBe('Stay low');
  });
});

describe('leaving a draft', () => {
  test('discarding a new draft deletes its video and cover', async () => {
    const {id} = await app.importFixture();

    await app.saveActions(discardMoveDraft(id));

    expect(app.files.listAllPaths()).toEqual([]);
  });

  test("discarding edits keeps the saved move's files", async () => {
    const {id, videoPath, coverPath} = await saveImportedMove();

    await app.saveActions(openMoveDraft(id), discardMoveDraft(id));

    expect(app.files.listAllPaths()).toEqual([videoPath, coverPath]);
  });

  test('closing an unchanged draft removes it', async () => {
    const {id} = await saveImportedMove();

    await app.saveActions(openMoveDraft(id), closeMoveDraft(id));

    expect(getDraft(id)).toBeUndefined();
  });

  test('closing a changed draft keeps it', async () => {
    const {id} = await saveImportedMove();

    await app.saveActions(
      openMoveDraft(id),
      updateMoveDraft(id, {notes: 'Stay low'}),
      closeMoveDraft(id),
    );

    expect(getDraft(id).notes).toBe('Stay low');
  });
});

describe('covers', () => {
  test('an automatic cover follows the trim', async () => {
    const {id} = await app.importFixture();
    app.dispatch(updateMoveDraft(id, {inMs: 2000, outMs: 4000}));

    await app.dispatch(refreshAutomaticCover(id));

    expect(await readCover(id)).toBe('frame at 3000');
  });

  test('a chosen frame wins over an automatic cover that finishes later', async () => {
    const {id} = await app.importFixture();

    await Promise.all([
      app.dispatch(chooseFrameCover(id, 3400)),
      app.dispatch(refreshAutomaticCover(id)),
    ]);

    expect(await readCover(id)).toBe('frame at 3400');
  });

  test('a photo replaces the previous cover file', async () => {
    const {id, videoPath} = await app.importFixture();
    app.mediaPicker.pickPhoto.mockResolvedValue(
      app.files.addExternalFile('me.jpg', 'photo'),
    );

    await app.dispatch(choosePhotoCover(id));
    await app.saveActions();

    expect(await readCover(id)).toBe('photo');
    expect(app.files.listAllPaths()).toEqual([
      videoPath,
      getDraft(id).coverPath,
    ]);
  });
});

describe('cutting another move', () => {
  test('starts after the trim, with the same file, tags and counts', async () => {
    const shared = {tags: ['house'], sections: createSteadySections(120, 250)};
    const move = await saveImportedMove({
      ...shared,
      name: 'Recap',
      notes: 'Stay low',
      outMs: 4000,
    });

    const draftId = app.dispatch(cutAnotherMove(move.id));

    expect(getDraft(draftId)).toMatchObject({
      ...shared,
      name: 'Recap (2)',
      notes: '',
      videoPath: move.videoPath,
      inMs: 4000,
    });
  });

  test('the shared file is deleted with its last move', async () => {
    const {id, videoPath} = await saveImportedMove({outMs: 4000});
    const secondId = app.dispatch(cutAnotherMove(id));
    await app.dispatch(commitMoveDraft(secondId));

    await app.saveActions(deleteMove(id));
    expect(app.files.listAllPaths()).toContain(videoPath);

    await app.saveActions(deleteMove(secondId));
    expect(app.files.listAllPaths()).toEqual([]);
  });
});

test('attaching a clip keeps what the dancer wrote, and drops the link', async () => {
  const typedFields = {
    notes: 'Stay low',
    tags: ['house'],
    sections: createSteadySections(124, 0),
  };
  const {id} = app.dispatch(
    saveMove(buildMove({...typedFields, isPageLink: true})),
  ).payload;

  await app.importVideos([app.mediaPicker.createPickedFile('clip.m4v')], {
    draftId: id,
  });
  await app.dispatch(commitMoveDraft(id));

  const move = (await app.loadState()).moves[id];
  expect(move).toMatchObject({
    ...typedFields,
    name: 'Shuffle',
    sourceType: 'imported',
    durationMs: 4000,
  });
  expect(move).not.toHaveProperty('linkUrl');
  expect(move).not.toHaveProperty('isPageLink');
});

test("a beat that is found during Save's write reaches the move", async () => {
  const {id, videoPath} = await app.importFixture();
  const sections = createSteadySections(120, 0);
  const resumeWrites = app.faults.writes.pauseAll();
  const commit = app.dispatch(commitMoveDraft(id));
  await flushPromises();

  app.dispatch(
    applyDetection({ownerType: 'moveDraft', ownerId: id}, videoPath, sections),
  );
  resumeWrites();
  await commit;
  await app.saveActions();

  expect((await app.loadState()).moves[id].sections).toEqual(sections);
});

test('a Save that waits behind a deletion does not restore the move', async () => {
  const move = buildMove();
  await app.saveActions(saveMove(move), openMoveDraft(move.id));

  await Promise.all([
    app.dispatch(commitAction(deleteMove(move.id))),
    app.dispatch(commitMoveDraft(move.id)),
  ]);

  expect((await app.loadState()).moves).toEqual({});
});
