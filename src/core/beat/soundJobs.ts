import {createTaskQueue, type EnqueueTask} from '../taskQueue';
import type {DetectionJob, WaveformRequest} from './types';

/** The transient state of sound analysis, which is never persisted. */
export interface SoundJobs {
  /** Decoded sound is large, so only one file is analysed at a time. */
  enqueueTask: EnqueueTask;
  waveformRequests: Set<WaveformRequest>;
  getJob(ownerId: string): DetectionJob | undefined;
  setJob(ownerId: string, job: DetectionJob): void;
  deleteJob(ownerId: string): void;
  subscribe(listener: () => void): () => void;
}

export function createSoundJobs(): SoundJobs {
  const jobs = new Map<string, DetectionJob>();
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  return {
    enqueueTask: createTaskQueue(),
    waveformRequests: new Set(),
    getJob: ownerId => jobs.get(ownerId),
    setJob(ownerId, job) {
      jobs.set(ownerId, job);
      notifyListeners();
    },
    deleteJob(ownerId) {
      jobs.delete(ownerId);
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
