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
}

export function DockFrame({
  stage,
  status,
  controls,
}: DockFrameProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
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
        <View style={!isEnlarged && styles.fill}>
          {status}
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
  smallStage: {width: '30%'},
  controls: {flexDirection: 'row', justifyContent: 'space-evenly'},
});
