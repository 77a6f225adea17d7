import {detectBeats} from '../../domain/beat/detectBeats';
import {
  getSoundPath,
  selectCountedRecord,
  type CountOwner,
} from '../counts/countOwner';
import {retainMedia} from '../media/mediaLifetime';
import type {AppThunk} from '../store';
import {applyDetection} from './applyDetection';
import {decodeSound} from './decodeSound';
import {runInSlices} from './runInSlices';
import type {CountSection} from '../../domain/count/types';
import type {DetectionFailure, DetectionJob, DetectionStatus} from './types';
import {storeWaveform} from './waveforms';

/** Each progress report renders, so smaller advances are skipped. */
const MIN_PROGRESS_STEP = 0.04;

type Analysis =
  | {status: 'found'; sections: CountSection[]}
  | {status: 'none'; reason: DetectionFailure};

export function isDetectionActive(status?: DetectionStatus): boolean {
  return status?.phase === 'queued' || status?.phase === 'running';
}

function analyzeSound(
  {mediaPath, controller: {signal}}: DetectionJob,
  onProgress: (progress: number) => void,
): AppThunk<Promise<Analysis>> {
  return async dispatch => {
    const sound = await dispatch(decodeSound(mediaPath, signal));
    if (!sound.ok) {
      return {status: 'none', reason: sound.problem};
    }
    await dispatch(storeWaveform(mediaPath, sound.samples, signal));
    let reportedProgress = 0;
    return runInSlices(detectBeats(sound.samples), signal, progress => {
      if (progress - reportedProgress >= MIN_PROGRESS_STEP) {
        reportedProgress = progress;
        onProgress(progress);
      }
    });
  };
}

function runJob(owner: CountOwner, job: DetectionJob): AppThunk<Promise<void>> {
  return async (dispatch, getState, {soundJobs}) => {
    const {mediaPath, controller} = job;

    /** Cancels the job first if its owner was deleted or has other media. */
    function checkJobIsCurrent(): boolean {
      const currentPath = getSoundPath(selectCountedRecord(getState(), owner));
      if (!controller.signal.aborted && currentPath !== mediaPath) {
        dispatch(clearBeatDetection(owner));
      }
      return !controller.signal.aborted;
    }

    function setStatus(status: DetectionStatus): void {
      if (checkJobIsCurrent()) {
        soundJobs.setJob(owner.ownerId, {...job, status});
      }
    }

    if (!checkJobIsCurrent()) {
      return;
    }
    setStatus({phase: 'running', progress: 0});
    const releaseMedia = dispatch(retainMedia([mediaPath]));
    try {
      const analysis = await dispatch(
        analyzeSound(job, progress => setStatus({phase: 'running', progress})),
      );
      if (analysis.status === 'none') {
        setStatus({phase: 'failed', reason: analysis.reason});
      } else if (checkJobIsCurrent()) {
        const {sections} = analysis;
        const isApplied = dispatch(applyDetection(owner, mediaPath, sections));
        setStatus({phase: isApplied ? 'applied' : 'offered', sections});
      }
    } catch {
      // Has no effect after cancellation, the expected cause of a rejection.
      setStatus({phase: 'failed', reason: 'undecodable'});
    } finally {
      releaseMedia();
    }
  };
}

/** Cancels the owner's job, or dismisses its result. */
export function clearBeatDetection({ownerId}: CountOwner): AppThunk {
  return (_dispatch, _getState, {soundJobs}) => {
    soundJobs.getJob(ownerId)?.controller.abort();
    soundJobs.deleteJob(ownerId);
  };
}

/** Undefined unless there is a job for the owner's current media. */
export function getDetectionStatus(
  owner: CountOwner,
): AppThunk<DetectionStatus | undefined> {
  return (_dispatch, getState, {soundJobs}) => {
    const job = soundJobs.getJob(owner.ownerId);
    const mediaPath = getSoundPath(selectCountedRecord(getState(), owner));
    return job?.mediaPath === mediaPath ? job?.status : undefined;
  };
}

export function subscribeToDetection(
  listener: () => void,
): AppThunk<() => void> {
  return (_dispatch, _getState, {soundJobs}) => soundJobs.subscribe(listener);
}

/** Queues a job and returns at once. Does nothing for an owner without a file. */
export function startBeatDetection(owner: CountOwner): AppThunk {
  return (dispatch, getState, {soundJobs}) => {
    const mediaPath = getSoundPath(selectCountedRecord(getState(), owner));
    if (!mediaPath || isDetectionActive(dispatch(getDetectionStatus(owner)))) {
      return;
    }
    dispatch(clearBeatDetection(owner));
    const job: DetectionJob = {
      mediaPath,
      controller: new AbortController(),
      status: {phase: 'queued'},
    };
    soundJobs.setJob(owner.ownerId, job);
    soundJobs.enqueueTask(() => dispatch(runJob(owner, job)));
  };
}
