import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../../components';
import {getMoveBpm} from '../../../domain/move/moveBpm';
import type {Move} from '../../../domain/move/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useServices} from '../../../services/ServicesContext';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {FIXED_COLORS} from '../../../utils/themes';
import {MoveCover} from '../../../widgets/MoveCover';

const OVERLAY_COLORS = [
  FIXED_COLORS.clear,
  FIXED_COLORS.scrim,
  FIXED_COLORS.scrim,
];
const OVERLAY_LOCATIONS = [0, 0.5, 1];
/** Above this scale, one word is wider than a card on a small phone. */
const MAX_FONT_SCALE = 1.4;

export const MoveCard = memo(function MoveCardContent({
  move,
}: {
  move: Move;
}): ReactElement {
  const {t} = useTranslation();
  const {Gradient} = useServices();
  const navigation = useAppNavigation();
  const bpm = getMoveBpm(move);

  return (
    <Touchable
      testID="move-card"
      onPress={() => navigation.navigate('Move', {moveId: move.id})}
      style={styles.card}>
      <MoveCover move={move} isLarge style={StyleSheet.absoluteFill} />
      <Gradient
        colors={OVERLAY_COLORS}
        locations={OVERLAY_LOCATIONS}
        style={styles.overlay}>
        <AppText
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}>
          {move.name}
        </AppText>
        {move.tags.length > 0 && (
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}>
            {move.tags.join(' · ')}
          </AppText>
        )}
      </Gradient>
      {bpm !== undefined && (
        <View style={styles.bpmBadge}>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}>
            {t('common.bpmValue', {bpm})}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  bpmBadge: {
    position: 'absolute',
    top: 10,
    left: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  overlay: {
    paddingTop: 36,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  text: {color: FIXED_COLORS.onVideo},
});
