import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, IconButton, ProgressBar, Toggle} from '../../components';
import {SPACING} from '../../utils/sizes';
import type {PictureProps} from './usePictureOptions';

const GHOST_STEP_PERCENT = 10;
/** At the default text size. Larger text wraps the toggles onto separate rows. */
const TOGGLE_WIDTH = 108;

function GhostOpacity({
  picture: {ghostPercent, setGhostPercent},
}: PictureProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <AppText
        aria-live="polite"
        variant="label"
        maxFontSizeMultiplier={1.4}
        style={styles.opacityLabel}>
        {t('studio.ghost.opacityValue', {percent: ghostPercent})}
      </AppText>
      <IconButton
        icon="minus"
        label={t('studio.ghost.fainter')}
        disabled={ghostPercent === 0}
        onPress={() => setGhostPercent(ghostPercent - GHOST_STEP_PERCENT)}
      />
      <View style={styles.bar}>
        <ProgressBar
          label={t('studio.ghost.opacity')}
          progress={ghostPercent / 100}
        />
      </View>
      <IconButton
        icon="plus"
        label={t('studio.ghost.stronger')}
        disabled={ghostPercent === 100}
        onPress={() => setGhostPercent(ghostPercent + GHOST_STEP_PERCENT)}
      />
    </View>
  );
}

export function PictureControls({picture}: PictureProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const toggleStyle = [
    styles.toggle,
    {width: TOGGLE_WIDTH * Math.max(1, fontScale)},
  ];
  const isCameraOff = picture.camera.status === 'off';
  return (
    <>
      <View style={[styles.row, styles.toggles]}>
        <View style={toggleStyle}>
          <Toggle
            label={t('studio.mirror')}
            isOn={picture.isMirrored}
            onChange={picture.setIsMirrored}
          />
        </View>
        <View style={toggleStyle}>
          <Toggle
            label={t('studio.ghost.title')}
            isOn={picture.isGhostEnabled}
            onChange={picture.requestGhost}
          />
        </View>
        <IconButton
          icon={isCameraOff ? 'camera-off-outline' : 'camera'}
          variant={isCameraOff ? 'plain' : 'secondary'}
          label={t(
            isCameraOff ? 'studio.camera.turnOn' : 'studio.camera.turnOff',
          )}
          onPress={() => picture.camera.setEnabled(isCameraOff)}
        />
      </View>
      {picture.isGhostEnabled && <GhostOpacity picture={picture} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  toggles: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  toggle: {maxWidth: '100%'},
  opacityLabel: {minWidth: 100},
  bar: {flex: 1},
});
