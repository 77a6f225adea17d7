import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, IconButton, Touchable} from '../../../components';
import {formatRate, FULL_RATE, MIN_RATE} from '../../../domain/practice/speed';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {usePlan} from '../../../hooks/usePlan';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../utils/sizes';
import {PlayButton, type Playback} from '../../../widgets/Player';

const RATE_DECREMENT = 0.25;

interface TransportButtonsProps {
  playback: Playback;
  isClickOn: boolean;
  onClickChange(isOn: boolean): void;
}

export function TransportButtons({
  playback,
  isClickOn,
  onClickChange,
}: TransportButtonsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isPro, requirePro} = usePlan();
  const {range, rate, seekTo, setRate} = playback;
  const isSlowed = rate < FULL_RATE;

  useEffect(() => {
    if (!isPro) {
      setRate(FULL_RATE);
    }
  }, [isPro, setRate]);

  function cycleRate(): void {
    if (requirePro('slowPlayback')) {
      setRate(rate > MIN_RATE ? rate - RATE_DECREMENT : FULL_RATE);
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        variant="muted"
        icon="skip-previous"
        label={t('countEditor.restart')}
        onPress={() => seekTo(range.startMs)}
      />
      <PlayButton playback={playback} />
      <IconButton
        role="switch"
        aria-checked={isClickOn}
        variant={isClickOn ? 'secondary' : 'muted'}
        icon={isClickOn ? 'metronome' : 'metronome-tick'}
        label={t('countEditor.click')}
        onPress={() => onClickChange(!isClickOn)}
        style={isClickOn && styles.active}
      />
      <Touchable
        aria-label={t('countEditor.speed', {rate: formatRate(rate)})}
        onPress={cycleRate}
        style={[styles.speed, isSlowed && styles.active]}>
        <AppText
          variant="caption"
          tone={isSlowed ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.1}>
          {t('countEditor.rate', {rate: formatRate(rate)})}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    width: '100%',
    maxWidth: 240,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  speed: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
  active: {
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentSoft,
  },
}));
