import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components';
import {RADIUS} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import type {RecorderPhase} from './useTakeRecorder';

const LABEL_KEYS = {
  idle: 'film.start',
  countdown: 'film.cancelCountdown',
  starting: 'film.start',
  recording: 'film.stop',
  saving: 'film.saving',
} as const;

interface RecordButtonProps {
  phase: RecorderPhase;
  isCameraReady: boolean;
  onPress(): void;
}

export function RecordButton({
  phase,
  isCameraReady,
  onPress,
}: RecordButtonProps): ReactElement {
  const {t} = useTranslation();
  const isBusy = phase === 'starting' || phase === 'saving';
  return (
    <Touchable
      aria-label={t(LABEL_KEYS[phase])}
      aria-busy={isBusy}
      disabled={isBusy || (phase === 'idle' && !isCameraReady)}
      onPress={onPress}
      style={styles.ring}>
      <View style={phase === 'idle' ? styles.disc : styles.square} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: FIXED_COLORS.onVideo,
    backgroundColor: FIXED_COLORS.scrim,
  },
  disc: {
    width: 62,
    height: 62,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.record,
  },
  square: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.sm,
    backgroundColor: FIXED_COLORS.record,
  },
});
