import {readFileSync} from 'node:fs';
import {clearBeatDetection, startBeatDetection} from '../../../src/core/beat';
import {
  deleteMoveDraft,
  saveMoveDraft,
} from '../../../src/core/slices/moveDrafts.slice';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {saveRoutine} from '../../../src/core/slices/routines.slice';
import {createSection} from '../../../src/domain/count/section';
import {getMoveBpm} from '../../../src/domain/move/moveBpm';
import {getMediaFixturePath} from '../../e2e/support/fixturePaths';
import {buildMove, buildRoutine} from '../../support/records';
import {createDrumTrack, openTestLibrary} from './support';

const MANUAL_COUNTS = {
  sections: [createSection({bpm: 97})],
  countSource: 'manual',
};

let library, store, draft, owner;

beforeEach(async () => {
  library = await openTestLibrary();
  store = library.store;
  ({draft, owner} = await library.addDraft());
});

async function runDetection(target = owner) {
  store.dispatch(startBeatDetection(target));
  await library.waitForJobs();
  return library.getStatus(target);
}

const getDraft = () => store.getState().moveDrafts[draft.id];

describe('the result', () => {
  test('becomes the counts of the draft', async () => {
    await runDetection();
    expect(getDraft().countSource).toBe('detected');
    expect(getMoveBpm(getDraft())).toBeCloseTo(120, 0);
  });

  test('is found when only the second channel has sound', async () => {
    const drums = createDrumTrack();
    library.decodeChannels.mockResolvedValue([
      new Float32Array(drums.length),
      drums,
    ]);
    expect(await runDetection()).toMatchObject({phase: 'applied'});
  });

  test('leaves the cues of a routine at their times', async () => {
    const cues = [
      {id: 'cue', atMs: 3000, preset: 'turn', text: '', durationMs: 1500},
    ];
    const routine = buildRoutine({
      musicPath: draft.videoPath,
      sections: [createSection({bpm: 118})],
      countSource: 'default',
      cues,
    });
    store.dispatch(saveRoutine(routine));
    await runDetection({ownerType: 'routine', ownerId: routine.id});
    expect(store.getState().routines[routine.id]).toMatchObject({
      countSource: 'detected',
      cues,
    });
  });

  test('follows a draft into its saved move', async () => {
    library.dispatchDuringDecode(saveMove(draft));
    await runDetection();
    expect(store.getState().moves[draft.id].countSource).toBe('detected');
    expect(getDraft()).toBeUndefined();
  });

  test('keeps the unsaved edits of a move that was saved and reopened', async () => {
    store.dispatch(saveMove(draft));
    library.dispatchDuringDecode(saveMoveDraft({...draft, notes: 'Unsaved'}));
    await runDetection();
    expect(getDraft()).toMatchObject({
      notes: 'Unsaved',
      countSource: 'detected',
    });
    expect(store.getState().moves[draft.id]).toMatchObject({
      notes: '',
      countSource: 'detected',
    });
  });

  test('reaches a move that was cut from the same video meanwhile', async () => {
    const cut = buildMove({videoPath: draft.videoPath, countSource: 'default'});
    library.dispatchDuringDecode(saveMoveDraft(cut));
    await runDetection();
    expect(store.getState().moveDrafts[cut.id].countSource).toBe('detected');
  });

  test('is only offered when counts were set during the job', async () => {
    library.dispatchDuringDecode(saveMoveDraft({...draft, ...MANUAL_COUNTS}));
    expect(await runDetection()).toMatchObject({phase: 'offered'});
    expect(getDraft()).toMatchObject(MANUAL_COUNTS);
  });

  test('is dropped when the video was replaced', async () => {
    library.dispatchDuringDecode(
      saveMoveDraft({...draft, videoPath: await library.storeMedia()}),
    );
    expect(await runDetection()).toBeUndefined();
    expect(getDraft().sections).toEqual([]);
  });

  test('does not restore a discarded draft', async () => {
    library.dispatchDuringDecode(deleteMoveDraft(draft.id));
    await runDetection();
    expect(getDraft()).toBeUndefined();
  });

  test('is dropped after cancellation', async () => {
    library.dispatchDuringDecode(clearBeatDetection(owner));
    expect(await runDetection()).toBeUndefined();
    expect(getDraft().sections).toEqual([]);
  });
});

describe('the queue', () => {
  test('decodes a file only after the previous job has finished', async () => {
    const second = await library.addDraft();
    const firstJobPhases = [];
    library.decodeChannels.mockImplementation(async () => {
      firstJobPhases.push(library.getStatus(owner).phase);
      return [createDrumTrack()];
    });
    store.dispatch(startBeatDetection(owner));
    await runDetection(second.owner);
    expect(firstJobPhases).toEqual(['running', 'applied']);
  });

  test('ignores a second start for the same media', async () => {
    store.dispatch(startBeatDetection(owner));
    await runDetection();
    expect(library.decodeChannels).toHaveBeenCalledTimes(1);
  });

  test('runs a job that is restarted after cancellation', async () => {
    store.dispatch(startBeatDetection(owner));
    store.dispatch(clearBeatDetection(owner));
    expect(await runDetection()).toMatchObject({phase: 'applied'});
  });

  test('has no job for a link', async () => {
    const link = await library.addDraft({videoPath: undefined});
    expect(await runDetection(link.owner)).toBeUndefined();
  });
});

describe('a failure', () => {
  async function detectInFile(bytes) {
    const added = await library.addDraft({
      videoPath: await library.storeMedia(bytes),
    });
    return runDetection(added.owner);
  }

  test.each([
    ['silence', new Float32Array(100_000)],
    ['tooShort', createDrumTrack(1)],
  ])('reports %s and sets no tempo', async (reason, samples) => {
    library.decodeChannels.mockResolvedValue([samples]);
    expect(await runDetection()).toEqual({phase: 'failed', reason});
    expect(getDraft().sections).toEqual([]);
  });

  test('reports sound that cannot be decoded', async () => {
    library.decodeChannels.mockRejectedValue(new Error('No decoder'));
    expect(await runDetection()).toEqual({
      phase: 'failed',
      reason: 'undecodable',
    });
  });

  test('reports a video without a sound track', async () => {
    expect(
      await detectInFile(readFileSync(getMediaFixturePath('silent.mp4'))),
    ).toEqual({phase: 'failed', reason: 'noSoundTrack'});
  });

  test('refuses more than 15 minutes before decoding', async () => {
    // At a declared rate of 50 Hz, the fixture's 48,000 samples last 16 minutes.
    const bytes = readFileSync(getMediaFixturePath('music-short.wav'));
    const sampleRateOffset = 24;
    bytes.writeUInt32LE(50, sampleRateOffset);
    expect(await detectInFile(bytes)).toEqual({
      phase: 'failed',
      reason: 'tooLong',
    });
    expect(library.decodeChannels).not.toHaveBeenCalled();
  });
});
