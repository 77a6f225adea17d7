import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Banner, Button, Card, Icon} from '../../components';
import {CALIBRATION_TAP_COUNT} from '../../domain/practice/calibration';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../utils/sizes';
import {useCalibration} from './useCalibration';

interface CalibrationCardProps {
  delayMs: number;
  onMeasure(delayMs: number): void;
}

export function CalibrationCard({
  delayMs,
  onMeasure,
}: CalibrationCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {status, tapCount, startCalibration, cancelCalibration, recordTap} =
    useCalibration(onMeasure);
  const isRunning = status === 'running';

  return (
    <Card title={t('studio.speakerDelay.calibrateTitle')}>
      <AppText tone="textMuted">
        {t('studio.speakerDelay.instructions')}
      </AppText>
      {/* The responder reports the touch at once; a Pressable may delay it. */}
      <View
        accessible
        role="button"

        aria-disabled={!isRunning}
        onStartShouldSetResponder={() => isRunning}
        onResponderGrant={recordTap}
        style={[
          styles.pad,
          tapCount % 2 === 1 && styles.highlighted,
          !isRunning && styles.disabled,
        ]}>
        <Icon name="gesture-tap" size={44} tone="accent" />
        <AppText variant="heading" align="center" selectable={false}>
          {t('studio.speakerDelay.tap')}
        </AppText>
        <AppText tone="textMuted" selectable={false}>
          {t('studio.speakerDelay.progress', {
            tapCount,
            total: CALIBRATION_TAP_COUNT,
          })}
        </AppText>
      </View>
      {status === 'measured' && (
        <Banner
          type="success"
          message={t('studio.speakerDelay.measured', {delayMs})}
        />
      )}
      {status === 'uneven' && (
        <Banner type="warning" message={t('studio.speakerDelay.uneven')} />
      )}
      {isRunning ? (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancelCalibration}
        />
      ) : (
        <Button
          icon="play"
          label={t('studio.speakerDelay.start')}
          onPress={startCalibration}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  pad: {
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.surfaceMuted,
  },
  highlighted: {backgroundColor: palette.accentSoft},
  disabled: {opacity: 0.4},
}));
