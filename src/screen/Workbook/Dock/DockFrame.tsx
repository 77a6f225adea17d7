import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton, StageTheme} from '../../../components';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {FIXED_COLORS} from '../../../utils/themes';

const ENLARGED_HEIGHT_RATIO = 0.26;

interface DockFrameProps {
  /** Fills its parent. */
  stage: ReactNode;
  status: ReactNode;
  controls: ReactNode;
  isInitiallyEnlarged?: boolean;
}

export function DockFrame({
  stage,
  status,
  controls,
  isInitiallyEnlarged = false,
}: DockFrameProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(isInitiallyEnlarged);
  const enlargedStage = {height: height * ENLARGED_HEIGHT_RATIO};

  return (
    <StageTheme>
      <View style={[styles.dock, !isEnlarged && styles.row]}>
        {stage ? (
          <View
            style={[
              styles.stage,
              isEnlarged ? enlargedStage : styles.smallStage,
            ]}>
            {stage}
          </View>
        ) : null}
        <View style={[styles.panel, !isEnlarged && styles.fill]}>
          <View style={styles.status}>{status}</View>
          <View style={styles.controls}>
            {controls}
            {stage ? (
              <IconButton
                icon={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
                label={t(
                  isEnlarged
                    ? 'workbook.player.shrink'
                    : 'workbook.player.enlarge',
                )}
                onPress={() => setIsEnlarged(!isEnlarged)}
              />
            ) : null}
          </View>
        </View>
      </View>
    </StageTheme>
  );
}

const styles = StyleSheet.create({
  dock: {
    gap: SPACING.sm,
    margin: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: FIXED_COLORS.headerEdge,
    backgroundColor: FIXED_COLORS.header,
  },
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  stage: {
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: FIXED_COLORS.video,
  },
  smallStage: {width: '30%', minHeight: 88},
  // The controls wrap under the status where one line cannot hold both.
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  status: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
  controls: {flexGrow: 1, flexDirection: 'row', justifyContent: 'space-evenly'},
});
