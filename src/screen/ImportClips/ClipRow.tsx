import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Icon,
  IconDisc,
  ListRow,
  ProgressBar,
  type IconName,
  type Tone,
} from '../../components';
import {describeMediaError} from '../../core/media/describeMediaError';
import type {ClipState} from '../../core/move/importClips';
import {formatDuration} from '../../domain/formatDuration';
import {FREE_LIMITS} from '../../domain/plan/access';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';
import {MoveThumbnail} from '../../widgets/MoveCover';
import type {Clip} from './useClipImport';

const THUMBNAIL_SIZE = 52;
const STATUS_ICONS: Record<ClipState['status'], {icon: IconName; tone: Tone}> =
  {
    waiting: {icon: 'clock-outline', tone: 'textMuted'},
    copying: {icon: 'tray-arrow-down', tone: 'accent'},
    imported: {icon: 'check', tone: 'success'},
    failed: {icon: 'alert-circle-outline', tone: 'danger'},
    cancelled: {icon: 'cancel', tone: 'textMuted'},
    overLimit: {icon: 'lock-outline', tone: 'warning'},
  };

interface ClipRowProps {
  clip: Clip;
  index: number;
}

function ClipRowView({
  clip: {fileName, state},
  index,
}: ClipRowProps): ReactElement {
  const {t} = useTranslation();
  const move = useAppSelector(({moveDrafts, moves}) =>
    state.status === 'imported'
      ? (moveDrafts[state.draftId] ?? moves[state.draftId])
      : undefined,
  );
  const title =
    move?.name ??
    (fileName || t('importClips.unnamedClip', {number: index + 1}));
  const subtitle =
    state.status === 'failed'
      ? describeMediaError(state.error, t)
      : t(`importClips.status.${state.status}`, {
          duration: formatDuration(move?.durationMs ?? 0),
          limit: FREE_LIMITS.moves,
        });

  return (
    <View role="listitem" style={styles.row}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          move ? (
            <MoveThumbnail move={move} />
          ) : (
            <IconDisc {...STATUS_ICONS[state.status]} size={THUMBNAIL_SIZE} />
          )
        }
        trailing={move && <Icon name="check-circle" tone="success" />}
      />
      {state.status === 'copying' && (
        <ProgressBar label={title} progress={state.progress} />
      )}
    </View>
  );
}

/** Memoized, so that one clip's progress does not render the whole batch. */
export const ClipRow = memo(ClipRowView);

const styles = StyleSheet.create({row: {gap: SPACING.sm}});
