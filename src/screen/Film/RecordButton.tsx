import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Touchable} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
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
  const styles = useStyles();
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

const useStyles = createStylesHook(palette => ({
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
    backgroundColor: palette.danger,
  },
  square: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.sm,
    backgroundColor: palette.danger,
  },
}));
