import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText, Button, StageTheme} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import type {VideoLink} from '../../domain/link/types';
import {useIsOnline} from '../../hooks/useIsOnline';
import {SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {MoveCover} from '../MoveCover';
import type {MoveCoverProps} from '../MoveCover/MoveCover';
import {useOpenLink} from './useOpenLink';

interface PageLinkPosterProps extends Pick<MoveCoverProps, 'move'> {
  link: VideoLink;
  style?: StyleProp<ViewStyle>;
}

export function PageLinkPoster({
  move,
  link,
  style,
}: PageLinkPosterProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const {provider, siteName, startMs} = link;

  return (
    <View style={[styles.poster, style]}>
      <MoveCover move={move} isLarge style={styles.cover} />
      <StageTheme>
        <View style={styles.bar}>
          <Button
            isCompact
            icon="open-in-new"
            label={t(provider ? 'link.openInApp' : 'link.openInBrowser', {
              siteName,
            })}
            onPress={() => openLink(link)}
            style={styles.button}
          />
          {startMs !== undefined && (
            <AppText variant="caption">
              {t('link.startsAt', {time: formatDuration(startMs)})}
            </AppText>
          )}
          {!isOnline && (
            <AppText role="alert" variant="caption" tone="warning">
              {t('player.errors.offline.title')}
            </AppText>
          )}
        </View>
      </StageTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {overflow: 'hidden'},
  cover: {flex: 1},
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    padding: 10,
    backgroundColor: FIXED_COLORS.header,
  },
  button: {maxWidth: '100%'},
});
