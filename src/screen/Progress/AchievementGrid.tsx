import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText, Card, Icon, type IconName} from '../../components';
import {ACHIEVEMENT_IDS, type AchievementId} from '../../domain/progress/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppSelector} from '../../hooks/useStore';
import {RADIUS, SPACING} from '../../utils/sizes';

const MIN_TILE_WIDTH = 120;
const ICONS: Record<AchievementId, IconName> = {
  firstEight: 'numeric-8-circle',
  fullOut: 'fire',
  choreographer: 'movie-open-star',
  showcase: 'trophy',
  libraryBuilder: 'bookshelf',
};

function AchievementTile({id}: {id: AchievementId}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const isUnlocked = useAppSelector(state => id in state.achievements);
  const name = t(`progress.achievements.${id}.name`);
  const goal = t(`progress.achievements.${id}.goal`);
  const status = t(
    `progress.achievements.${isUnlocked ? 'unlocked' : 'locked'}`,
  );
  const tone = isUnlocked ? 'accent' : 'textMuted';
  return (
    <View
      accessible
      role="group"
      aria-label={t('progress.achievements.label', {name, status, goal})}
      style={[
        styles.tile,
        isUnlocked && styles.unlocked,
        {flexBasis: MIN_TILE_WIDTH * fontScale},
      ]}>
      <View style={styles.status}>
        <Icon
          name={isUnlocked ? 'check-circle' : 'lock-outline'}
          size={16}
          tone={tone}
        />
      </View>
      <Icon name={ICONS[id]} size={32} tone={tone} />
      <AppText variant="label" tone={tone} align="center">
        {name}
      </AppText>
      <AppText variant="caption" tone="textMuted" align="center">
        {goal}
      </AppText>
    </View>
  );
}

export function AchievementGrid(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('progress.achievements.title')}>
      <View style={styles.grid}>
        {ACHIEVEMENT_IDS.map(id => (
          <AchievementTile key={id} id={id} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  unlocked: {
    borderColor: palette.accentSoft,
    backgroundColor: palette.accentSoft,
  },
  status: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
}));
