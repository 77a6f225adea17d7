import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Icon, type IconName} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {SPACING} from '../../utils/sizes';

const MAX_LARGE_TITLE_LENGTH = 24;

interface StageCardProps {
  icon: IconName;
  title: string;
  caption?: string;
  /** Displays only the title. */
  isCompact: boolean;
}

export function StageCard({
  icon,
  title,
  caption,
  isCompact,
}: StageCardProps): ReactElement {
  const styles = useStyles();
  const titleVariant =
    title.length > MAX_LARGE_TITLE_LENGTH ? 'label' : 'title';
  return (
    <View style={[styles.card, !isCompact && styles.aboveCaptions]}>
      {!isCompact && <Icon name={icon} size={28} tone="accent" />}
      <AppText
        variant={isCompact ? 'caption' : titleVariant}
        align="center"
        numberOfLines={isCompact ? 3 : 2}
        maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      {!isCompact && caption !== undefined && (
        <AppText
          variant="caption"
          tone="textMuted"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: palette.surface,
  },
  aboveCaptions: {paddingBottom: SPACING.xl},
}));
