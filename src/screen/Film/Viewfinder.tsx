import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components';
import type {Take} from '../../core/move/takes';
import type {CameraOptions} from '../../domain/settings/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import type {CameraCapabilities} from '../../services/camera';
import {useServices} from '../../services/ServicesContext';
import {FIXED_COLORS} from '../../utils/themes';
import {CameraLayout, SIDE_BUTTON_SIZE} from './CameraLayout';
import {CameraNotice} from './CameraNotice';
import {Countdown} from './Countdown';
import {ElapsedTime} from './ElapsedTime';
import {RecordButton} from './RecordButton';
import {TimerOption} from './TimerOption';
import {useTakeRecorder} from './useTakeRecorder';

const COUNTDOWN_SECONDS = [0, 3, 10];
const AUTO_STOP_SECONDS = [0, 10, 15, 30, 60];

interface ViewfinderProps {
  hasAudio: boolean;
  options: CameraOptions;
  onOptionsChange(options: CameraOptions): void;
  onTake(take: Take): void;
  onShowLastTake?(): void;
}

export function Viewfinder({
  hasAudio,
  options,
  onOptionsChange,
  onTake,
  onShowLastTake,
}: ViewfinderProps): ReactElement {
  const {t} = useTranslation();
  const {audio, camera} = useServices();
  const navigation = useAppNavigation();
  const [capabilities, setCapabilities] = useState<CameraCapabilities>();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const {position, countdownSeconds, autoStopSeconds} = options;
  const otherPosition = position === 'back' ? 'front' : 'back';
  const maxDurationMs =
    autoStopSeconds > 0 ? autoStopSeconds * 1000 : undefined;
  const isSuspended = !useIsScreenVisible();
  const recorder = useTakeRecorder({maxDurationMs, isSuspended, onTake});
  const {phase} = recorder;
  const isIdle = phase === 'idle';

  useFocusEffect(
    useCallback(
      () => audio.acquireSession(hasAudio ? 'record' : 'playback'),
      [audio, hasAudio],
    ),
  );

  function handleReady(cameraCapabilities: CameraCapabilities): void {
    setCapabilities(cameraCapabilities);
    setHasCameraFailed(false);
  }

  function resetCameraState(): void {
    setCapabilities(undefined);
    setHasCameraFailed(false);
    setIsTorchOn(false);
  }

  function switchCamera(): void {
    resetCameraState();
    onOptionsChange({...options, position: otherPosition});
  }

  function restartCamera(): void {
    resetCameraState();
    setAttemptCount(attemptCount + 1);
  }

  function handleRecordPress(): void {
    if (phase === 'recording') {
      recorder.stopRecording();
    } else if (phase === 'countdown') {
      recorder.cancelCountdown();
    } else if (countdownSeconds > 0) {
      recorder.startCountdown();
    } else {
      recorder.startRecording();
    }
  }

  const idleHeader = (
    <View style={styles.header}>
      <IconButton
        icon="close"
        variant="muted"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      {capabilities?.hasTorch && (
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          variant={isTorchOn ? 'primary' : 'muted'}
          label={t(isTorchOn ? 'film.torchOff' : 'film.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      <camera.RecordingCamera
        key={attemptCount}
        ref={recorder.recorderRef}
        position={position}
        // Stays active until an interrupted take's file is closed.
        isActive={!isSuspended || !isIdle}
        hasAudio={hasAudio}
        isTorchOn={isTorchOn}
        onReady={handleReady}
        onError={() => setHasCameraFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {phase === 'countdown' && (
        <Countdown
          seconds={countdownSeconds}
          onComplete={recorder.startRecording}
        />
      )}
      {phase === 'recording' && (
        <View style={[StyleSheet.absoluteFill, styles.recordingBorder]} />
      )}
      <CameraLayout
        header={
          phase === 'recording' ? (
            <ElapsedTime limitMs={maxDurationMs} />
          ) : (
            isIdle && idleHeader
          )
        }
        notice={
          isIdle && (
            <CameraNotice
              hasAudio={hasAudio}
              hasCameraFailed={hasCameraFailed}
              takeError={recorder.error}
              onRetry={restartCamera}
            />
          )
        }
        timers={
          isIdle && (
            <>
              <TimerOption
                name={t('film.countdown')}
                choices={COUNTDOWN_SECONDS}
                seconds={countdownSeconds}
                onChange={seconds =>
                  onOptionsChange({...options, countdownSeconds: seconds})
                }
              />
              <TimerOption
                name={t('film.autoStop')}
                choices={AUTO_STOP_SECONDS}
                seconds={autoStopSeconds}
                onChange={seconds =>
                  onOptionsChange({...options, autoStopSeconds: seconds})
                }
              />
            </>
          )
        }
        leadingButton={
          isIdle &&
          onShowLastTake && (
            <IconButton
              icon="movie-open-play-outline"
              variant="muted"
              size={SIDE_BUTTON_SIZE}
              label={t('film.lastTake')}
              onPress={onShowLastTake}
            />
          )
        }
        recordButton={
          <RecordButton
            phase={phase}
            isCameraReady={capabilities !== undefined}
            onPress={handleRecordPress}
          />
        }
        trailingButton={
          isIdle && (
            <IconButton
              icon="camera-flip-outline"
              variant="muted"
              size={SIDE_BUTTON_SIZE}
              label={t(`film.switchTo.${otherPosition}`)}
              onPress={switchCamera}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.video},
  header: {flexDirection: 'row', justifyContent: 'space-between'},
  // Wide enough to see from across a room.
  recordingBorder: {
    borderWidth: 6,
    borderColor: FIXED_COLORS.record,
    pointerEvents: 'none',
  },
});
