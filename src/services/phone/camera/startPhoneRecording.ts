import noop from 'lodash/noop';
import {Platform} from 'react-native';
import type {
  CameraVideoOutput,
  RecordingFinishedReason,
} from 'react-native-vision-camera';
import type {
  Recording,
  RecordingEndReason,
  RecordingRequest,
} from '../../camera';
import {prepareTargetPath} from '../files';

export interface PhoneRecording extends Recording {
  interruptRecording(): void;
}

function getEndReason(
  finishedReason: RecordingFinishedReason,
  isStopRequested: boolean,
): RecordingEndReason {
  switch (finishedReason) {
    case 'max-duration-reached':
      return 'durationLimit';
    case 'max-file-size-reached':
      return 'sizeLimit';
    case 'stopped':
      // Android also reports a trip to the background as "stopped".
      return isStopRequested ? 'stopped' : 'interrupted';
  }
}

export async function startPhoneRecording(
  videoOutput: CameraVideoOutput,
  {path, maxDurationMs, maxSizeBytes}: RecordingRequest,
): Promise<PhoneRecording> {
  // iOS defaults to HEVC, which a recipient's Android phone may not decode.
  if (
    Platform.OS === 'ios' &&
    videoOutput.getSupportedVideoCodecs().includes('h264')
  ) {
    await videoOutput.setOutputSettings({codec: 'h264'});
  }
  const recorder = await videoOutput.createRecorder({
    filePath: await prepareTargetPath(path),
    maxDuration: maxDurationMs / 1000,
    maxFileSize: maxSizeBytes,
  });

  let isStopRequested = false;
  let resolveEndReason: (reason: RecordingEndReason) => void = noop;
  const endReason = new Promise<RecordingEndReason>(resolve => {
    resolveEndReason = resolve;
  });
  await recorder.startRecording(
    (_filePath, finishedReason) =>
      resolveEndReason(getEndReason(finishedReason, isStopRequested)),
    // iOS reports a call or a full disk as an error, but leaves a usable file.
    () => resolveEndReason('interrupted'),
  );

  function closeFile(): void {
    // Rejects on Android when the recording has already ended.
    recorder.stopRecording().catch(noop);
  }

  return {
    endReason,
    interruptRecording: closeFile,
    stopRecording() {
      isStopRequested = true;
      closeFile();
    },
  };
}
