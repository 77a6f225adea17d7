import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Icon, type IconName} from '../../components';
import type {PlaybackError} from '../../domain/clock/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {SPACING} from '../../utils/sizes';

const ERROR_ICONS: Record<PlaybackError, IconName> = {
  offline: 'wifi-off',
  deadLink: 'link-variant-off',
  notMedia: 'web',
  missingFile: 'file-question-outline',
  undecodable: 'file-alert-outline',
};

interface PlaybackErrorNoticeProps {
  error: PlaybackError;
  onRetry(): void;
}

export function PlaybackErrorNotice({
  error,
  onRetry,
}: PlaybackErrorNoticeProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="alert" style={styles.notice}>
      <Icon name={ERROR_ICONS[error]} size={28} tone="accent" />
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.4}>
        {t(`player.errors.${error}.title`)}
      </AppText>
      <AppText
        variant="caption"
        tone="textMuted"
        align="center"
        maxFontSizeMultiplier={1.4}>
        {t(`player.errors.${error}.message`)}
      </AppText>
      {(error === 'deadLink' || error === 'offline') && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: palette.surface,
  },
}));
