import noop from 'lodash/noop';
import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {createTaskQueue} from '../../../src/core/taskQueue';
import type {
  Recording,
  RecordingEndReason,
  RecordingRequest,
} from '../../../src/services/camera';
import type {BrowserFiles} from '../files';

const FRAGMENT_DURATION_MS = 500;
// MediaRecorder emits an MP4 fragment only at a keyframe.
const RECORDER_OPTIONS = {
  mimeType: 'video/mp4',
  videoKeyFrameIntervalDuration: FRAGMENT_DURATION_MS,
};

/** MediaRecorder writes no duration or index. This adds both without re-encoding. */
async function addIndex(fragments: Blob): Promise<Blob> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({formats: [MP4], source: new BlobSource(fragments)}),
    output: new Output({format: new Mp4OutputFormat(), target}),
  });
  await conversion.execute();
  return target.buffer ? new Blob([target.buffer]) : fragments;
}

/** Like a phone, writes as it records, so a reload or a full disk leaves a file. */
export async function startBrowserRecording(
  files: BrowserFiles,
  stream: MediaStream,
  {path, maxDurationMs, maxSizeBytes}: RecordingRequest,
): Promise<Recording> {
  const recorder = new MediaRecorder(stream, RECORDER_OPTIONS);
  const enqueueWrite = createTaskQueue();
  let recordedBlob = new Blob();
  let writtenBytes = 0;
  let reason: RecordingEndReason = 'interrupted';

  function endRecording(endReason: RecordingEndReason): void {
    if (recorder.state === 'recording') {
      reason = endReason;
      recorder.stop();
    }
  }

  async function writeFragments(): Promise<void> {
    if (recordedBlob.size > maxSizeBytes) {
      endRecording('sizeLimit');
    } else if (recordedBlob.size > writtenBytes) {
      writtenBytes = recordedBlob.size;
      await files
        .writeBlob(path, recordedBlob)
        .catch(() => endRecording('sizeLimit'));
    }
  }

  async function closeFile(): Promise<RecordingEndReason> {
    clearTimeout(durationTimer);
    // After a failure, the fragments that were already written remain playable.
    await enqueueWrite(async () =>
      files.writeBlob(path, await addIndex(recordedBlob)),
    ).catch(noop);
    return reason;
  }

  recorder.ondataavailable = ({data}) => {
    recordedBlob = new Blob([recordedBlob, data]);
    enqueueWrite(writeFragments);
  };
  const stopEvent = new Promise(resolve =>
    recorder.addEventListener('stop', resolve),
  );
  recorder.start(FRAGMENT_DURATION_MS);
  const durationTimer = setTimeout(
    () => endRecording('durationLimit'),
    maxDurationMs,
  );

  return {
    endReason: stopEvent.then(closeFile),
    stopRecording: () => endRecording('stopped'),
  };
}
