import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {usePlan} from '../../hooks/usePlan';
import {MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../../utils/sizes';

interface PreviewLayoutProps {
  /** Displayed over the pages. */
  caption?: string;
  secondaryAction?: ReactNode;
  /** Defaults to "Share PDF". */
  shareLabel?: string;
  isSharing?: boolean;
  /** Absent until there is a file to share. */
  onShare?(): void;
  children: ReactNode;
}

export function PreviewLayout({
  caption,
  secondaryAction,
  shareLabel,
  isSharing,
  onShare,
  children,
}: PreviewLayoutProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isPro, requirePro} = usePlan();
  return (
    <View style={styles.column}>
      <View style={styles.viewer}>
        {children}
        {caption !== undefined && (
          <View role="status" style={styles.caption}>
            <AppText variant="caption">{caption}</AppText>
          </View>
        )}
      </View>
      <View style={styles.actions}>
        {secondaryAction}
        <Button
          label={shareLabel ?? t('handout.document.share')}
          icon={isPro ? 'export-variant' : 'lock'}
          isBusy={isSharing}
          disabled={isPro && !onShare}
          onPress={() => {
            if (requirePro('export')) {
              onShare?.();
            }
          }}
          style={styles.shareButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  viewer: {
    flex: 1,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: palette.divider,
  },
  caption: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surfaceMuted,
    pointerEvents: 'none',
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  shareButton: {flexGrow: 1},
}));
