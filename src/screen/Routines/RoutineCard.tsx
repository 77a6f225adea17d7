import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText, Icon, IconButton} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import type {Routine} from '../../domain/routine/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppSelector} from '../../hooks/useStore';
import {RADIUS, SPACING} from '../../utils/sizes';
import {describeTempos} from '../../widgets/BeatDetection/describeTempos';
import {MoveCover} from '../../widgets/MoveCover';
import {TimelineMiniature} from './TimelineMiniature';

const MAX_COVER_COUNT = 4;

interface RoutineCardProps {
  routine: Routine;
  onOpen(routineId: string): void;
  onShowOptions(routine: Routine): void;
}

export const RoutineCard = memo(function RoutineCardView({
  routine,
  onOpen,
  onShowOptions,
}: RoutineCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, clips, sections, musicPath, musicName} = routine;
  const moveIds = useMemo(
    () =>
      uniq(sortBy(clips, 'startMs').map(clip => clip.moveId)).slice(
        0,
        MAX_COVER_COUNT,
      ),
    [clips],
  );
  const moves = useAppSelector(
    state => moveIds.flatMap(id => state.moves[id] ?? []),
    shallowEqual,
  );
  const details = [
    formatDuration(routine.musicDurationMs),
    sections.some(section => section.kind === 'counted') &&
      describeTempos(sections, t),
    t('routines.moveCount', {count: clips.length}),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <View style={styles.titles}>
          <AppText
            aria-hidden
            variant="heading"
            numberOfLines={2}
            style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {details}
          </AppText>
        </View>
        {moves.length > 0 && (
          <View style={styles.covers}>
            {moves.map(move => (
              <MoveCover key={move.id} move={move} style={styles.cover} />
            ))}
          </View>
        )}
        <TimelineMiniature routine={routine} />
        <View style={styles.music}>
          <Icon
            name={musicPath ? 'music-note' : 'music-note-off'}
            size={16}
            tone="textMuted"
          />
          <AppText
            variant="caption"
            tone="textMuted"
            numberOfLines={1}
            style={styles.fill}>
            {musicPath
              ? (musicName ?? t('routines.music.label'))
              : t('routines.noMusic')}
          </AppText>
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={name}
        onPress={() => onOpen(routine.id)}
        style={({pressed}) => [styles.target, pressed && styles.pressed]}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('routines.options', {name})}
        onPress={() => onShowOptions(routine)}
        style={styles.options}
      />
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  container: {marginBottom: SPACING.md},
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  target: {position: 'absolute', inset: 0, borderRadius: RADIUS.card},
  pressed: {opacity: 0.3, backgroundColor: palette.outline},
  titles: {gap: 2},
  name: {marginRight: SPACING.xxl},
  covers: {
    height: 96,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  // A wider cover would crop the dancer's head from an upright picture.
  cover: {flex: 1, maxWidth: 120, borderRadius: RADIUS.sm},
  music: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  options: {position: 'absolute', top: 6, right: 6},
  fill: {flex: 1},
}));
