import clamp from 'lodash/clamp';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components';
import {ScreenHeader} from '../../components/ScreenHeader';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {MAX_CONTENT_WIDTH, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {PlayButton, type Playback} from '../../widgets/Player';

const SIDE_PANEL_WIDTH = 340;
/** Digits are then 11 mm tall, 2.5 times what normal sight reads at 3 m. */
const MIN_NUMERAL_SIZE = 100;
const MAX_NUMERAL_SIZE = 170;
const NUMERAL_HEIGHT_SHARE = 0.16;

interface StudioLayoutProps {
  title: string;
  subtitle?: string;
  playback: Playback;
  picture: ReactNode;
  renderCount(numeralSize: number): ReactNode;
  controlPanel: ReactNode;
}

/** Both orientations share one tree, so that rotating never reloads the video. */
export function StudioLayout({
  title,
  subtitle,
  playback,
  picture,
  renderCount,
  controlPanel,
}: StudioLayoutProps): ReactElement {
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
      {!areControlsVisible && <PlayButton playback={playback} />}
      <IconButton
        variant={buttonVariant}
        icon={areControlsVisible ? 'arrow-expand' : 'arrow-collapse'}
        label={t(
          areControlsVisible ? 'studio.hideControls' : 'studio.showControls',
        )}
        onPress={() => setAreControlsVisible(!areControlsVisible)}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      {!isLandscape && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={navigation.goBack}
        />
      )}
      <View style={[styles.body, isLandscape && styles.row, safeArea]}>
        <View style={styles.picture}>
          {picture}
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
          {renderCount(numeralSize)}
          {areControlsVisible && (
            <ScrollView alwaysBounceVertical={false} style={styles.controls}>
              {controlPanel}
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
  picture: {flex: 1, minHeight: 120, backgroundColor: FIXED_COLORS.video},
  overlayBar: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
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
