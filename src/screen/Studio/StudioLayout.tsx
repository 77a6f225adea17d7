import clamp from 'lodash/clamp';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Button, IconButton, ScreenHeader} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {VoiceIndicator} from '../../widgets/HandsFree';
import {PlayButton} from '../../widgets/Player';
import {CameraProblem} from './CameraProblem';
import {ControlPanel} from './ControlPanel';
import {CountPanel} from './CountPanel';
import {StudioPicture} from './StudioPicture';
import type {PracticeProps} from './usePractice';

const SIDE_PANEL_WIDTH = 340;
/** Digits are then 11 mm tall, 2.5 times what normal sight reads at 3 m. */
const MIN_NUMERAL_SIZE = 100;
const MAX_NUMERAL_SIZE = 170;
const NUMERAL_HEIGHT_SHARE = 0.16;
/** The controls scroll rather than shrink the picture below this. */
const MIN_PICTURE_HEIGHT = '34%';

/** Both orientations share one tree, so that rotating never reloads the video. */
export function StudioLayout({practice}: PracticeProps): ReactElement {
  const {reference, subtitle, controls, picture, handsFree} = practice;
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const isLandscape = width > height;
  const buttonVariant = isLandscape ? 'muted' : 'plain';
  const numeralSize =
    isLandscape && !areControlsVisible
      ? MAX_NUMERAL_SIZE
      : clamp(
          Math.round(height * NUMERAL_HEIGHT_SHARE),
          MIN_NUMERAL_SIZE,
          MAX_NUMERAL_SIZE,
        );
  const safeArea = {
    paddingTop: isLandscape ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  const actions = (
    <>
      {!areControlsVisible && <PlayButton playback={controls.playback} />}
      <IconButton
        variant={buttonVariant}
        icon={areControlsVisible ? 'arrow-expand' : 'arrow-collapse'}
        label={t(
          areControlsVisible ? 'studio.hideControls' : 'studio.showControls',
        )}
        onPress={() => setAreControlsVisible(!areControlsVisible)}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('studio.end')}
        aria-label={t('studio.endPractice')}
        onPress={practice.endPractice}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      {!isLandscape && (
        <ScreenHeader
          title={reference.name}
          subtitle={subtitle}
          actions={actions}
          onBack={navigation.goBack}
        />
      )}
      <View style={[styles.body, isLandscape && styles.row, safeArea]}>
        <View style={styles.picture}>
          <StudioPicture practice={practice} />
          <CameraProblem camera={picture.camera} />
          <VoiceIndicator
            handsFree={handsFree}
            style={[
              styles.voiceIndicator,
              isLandscape && styles.belowOverlayBar,
            ]}
          />
          {isLandscape && (
            <View style={styles.overlayBar}>
              <IconButton
                variant={buttonVariant}
                icon="chevron-left"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
                style={styles.backButton}
              />
              {actions}
            </View>
          )}
        </View>
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
          {isLandscape && subtitle !== undefined && (
            <AppText
              variant="caption"
              tone="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
          <CountPanel
            numeralSize={numeralSize}
            reference={reference}
            controls={controls}
          />
          {areControlsVisible && (
            <ScrollView alwaysBounceVertical={false} style={styles.controls}>
              <ControlPanel practice={practice} />
            </ScrollView>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.video},
  body: {flex: 1, backgroundColor: palette.page},
  row: {flexDirection: 'row'},
  picture: {
    flex: 1,
    minHeight: MIN_PICTURE_HEIGHT,
    backgroundColor: FIXED_COLORS.video,
  },
  overlayBar: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  voiceIndicator: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
  belowOverlayBar: {marginTop: MIN_TOUCH_SIZE + SPACING.sm},
  subtitle: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
  backButton: {marginRight: 'auto'},
  bottomPanel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  sidePanel: {width: SIDE_PANEL_WIDTH, justifyContent: 'center'},
  controls: {flexGrow: 0},
}));
