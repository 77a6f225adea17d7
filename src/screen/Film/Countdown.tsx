import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components';
import {COUNTDOWN_TONE, type Tone} from '../../services/audio';
import {useServices} from '../../services/ServicesContext';
import {RADIUS} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';

/** An octave up, so that the last second is clear without looking. */
const LAST_TONE: Tone = {
  ...COUNTDOWN_TONE,
  frequencyHz: COUNTDOWN_TONE.frequencyHz * 2,
  durationMs: 500,
};

interface CountdownProps {
  seconds: number;
  onComplete(): void;
}

/** Unmounting cancels it. */
export function Countdown({seconds, onComplete}: CountdownProps): ReactElement {
  const {t} = useTranslation();
  const {audio} = useServices();
  const {width, height} = useWindowDimensions();
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  const diameter = Math.min(width, height) * 0.72;

  const advanceCountdown = useEffectEvent(() =>
    secondsLeft === 1 ? onComplete() : setSecondsLeft(secondsLeft - 1),
  );
  useEffect(() => {
    audio.playTone(secondsLeft === 1 ? LAST_TONE : COUNTDOWN_TONE);
    const timer = setTimeout(() => advanceCountdown(), 1000);
    return () => clearTimeout(timer);
  }, [audio, secondsLeft]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        accessible
        role="timer"
        aria-label={t('film.startingIn', {seconds: secondsLeft})}
        style={[styles.disc, {width: diameter, height: diameter}]}>
        <AppText
          variant="display"
          align="center"
          allowFontScaling={false}
          style={{fontSize: diameter * 0.66, lineHeight: diameter}}>
          {secondsLeft}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.scrim},
});
