import noop from 'lodash/noop';
import {deleteMove} from '../../../src/core/actions';
import {findOrphanedVideos} from '../../../src/core/media';
import {
  createMoveDraft,
  cutAnotherMove,
  discardMoveDraft,
  openMoveDraft,
  readVideoSource,
  updateMoveDraft,
} from '../../../src/core/move';
import {commitMoveDraft} from '../../../src/core/move/commitMoveDraft';
import {
  chooseFrameCover,
  choosePhotoCover,
  refreshAutomaticCover,
  resetCover,
} from '../../../src/core/move/draftCover';
import {importClips} from '../../../src/core/move/importClips';
import {startTake} from '../../../src/core/move/takes';
import {commitAction} from '../../../src/core/persistence/confirmSaved';
import {createFakeCamera} from '../../support/services/camera';
import {
  createEditNumber,
  formatEditLabel,
  readEditNumber,
} from './expectations';

const CLIP_NAMES = ['clip.m4v', 'silent.mp4', 'rotated.mov', 'truncated.mp4'];

async function importClip({device, store, random, expectations}, draftId) {
  const controller = new AbortController();
  random.waitUpTo(600).then(() => controller.abort());
  const clip = device.mediaPicker.createPickedFile(random.pickItem(CLIP_NAMES));
  const [importedId] = await store.dispatch(
    importClips([clip], {
      draftId,
      maxCount: 1,
      signal: controller.signal,
      onStateChange: noop,
    }),
  );
  if (importedId && !draftId) {
    const {videoPath} = store.getState().moveDrafts[importedId];
    expectations.videoPaths.add(videoPath);
  }
}

async function filmTake({device, store, random, expectations}) {
  const {recorder} = createFakeCamera(device.files);
  const {result, stopRecording} = await store.dispatch(startTake(recorder));
  expectations.videoPaths.add(recorder.startRecording.mock.lastCall[0].path);
  await random.waitUpTo(50);
  stopRecording();
  await result;
}

async function keepOrphanedVideo({store, random}) {
  const video = random.pickItem(await store.dispatch(findOrphanedVideos()));
  if (video) {
    const source = await store.dispatch(readVideoSource(video.path));
    store.dispatch(createMoveDraft(source));
  }
}

async function cutMove({store, move}) {
  if (move) {
    const draftId = store.dispatch(cutAnotherMove(move.id));
    await store.dispatch(refreshAutomaticCover(draftId));
  }
}

async function typeNotes({store, moveId, expectations}) {
  store.dispatch(openMoveDraft(moveId));
  if (store.getState().moveDrafts[moveId]) {
    const editNumber = createEditNumber();
    const notes = formatEditLabel(editNumber);
    store.dispatch(updateMoveDraft(moveId, {notes}));
    await expectations.confirmEdit(store, `moveDrafts/${moveId}`, editNumber);
  }
}

async function trimVideo({store, random, moveId}) {
  store.dispatch(openMoveDraft(moveId));
  store.dispatch(updateMoveDraft(moveId, {inMs: random.getIntegerBelow(500)}));
  await store.dispatch(refreshAutomaticCover(moveId));
}

async function changeCover({store, random, moveId}) {
  store.dispatch(openMoveDraft(moveId));
  await store.dispatch(
    random.pickItem([
      chooseFrameCover(moveId, 1000),
      choosePhotoCover(moveId),
      resetCover(moveId),
    ]),
  );
}

function removeExpectedVideos({move, draft, expectations}) {
  expectations.videoPaths.delete(move?.videoPath);
  expectations.videoPaths.delete(draft?.videoPath);
}

async function replaceVideo(context) {
  removeExpectedVideos(context);
  await importClip(context, context.moveId);
}

async function saveDraft({store, draft, expectations}) {
  if (draft) {
    const previousMove = store.getState().moves[draft.id];
    await store.dispatch(commitMoveDraft(draft.id));
    const move = store.getState().moves[draft.id];
    // A draft that was discarded concurrently is not saved.
    if (move && move !== previousMove) {
      // Save does not confirm notes that were typed after it was pressed.
      const editNumber = Math.min(readEditNumber(draft), readEditNumber(move));
      expectations.addConfirmedEdit(`moves/${move.id}`, editNumber);
    }
  }
}

function discardDraft({store, draft, expectations}) {
  if (draft) {
    expectations.videoPaths.delete(draft.videoPath);
    expectations.removeEdits(`moveDrafts/${draft.id}`);
    store.dispatch(discardMoveDraft(draft.id));
  }
}

async function deleteSavedMove(context) {
  const {store, move, expectations} = context;
  if (move) {
    await store.dispatch(commitAction(deleteMove(move.id)));
    removeExpectedVideos(context);
    expectations.removeEdits(`moveDrafts/${move.id}`);
    expectations.removeEdits(`moves/${move.id}`);
    expectations.addConfirmedDeletion(`moves/${move.id}`);
  }
}

/** An edit that is listed twice is twice as likely. */
export const MOVE_EDITS = [
  importClip,
  filmTake,
  keepOrphanedVideo,
  cutMove,
  typeNotes,
  typeNotes,
  trimVideo,
  changeCover,
  replaceVideo,
  saveDraft,
  saveDraft,
  saveDraft,
  discardDraft,
  discardDraft,
  deleteSavedMove,
  deleteSavedMove,
];
