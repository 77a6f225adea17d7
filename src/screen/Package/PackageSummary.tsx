import type {TFunction} from 'i18next';
import compact from 'lodash/compact';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Icon, ListRow, type IconName} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import {getMainItem, type PackageContent} from '../../domain/package/format';
import {useIsLargeTextLayout} from '../../hooks/useIsLargeTextLayout';
import {RADIUS, SPACING} from '../../utils/sizes';
import {MoveCover, MoveThumbnail} from '../../widgets/MoveCover';
import {formatMoveDetails} from '../../widgets/MovePicker';

const MAX_LISTED_MOVES = 30;

interface Detail {
  icon: IconName;
  text: string;
}

function listDetails({type, items}: PackageContent, t: TFunction): Detail[] {
  if (type === 'move') {
    const text = formatMoveDetails(items.moves[0], t);
    return text ? [{icon: 'tag-outline', text}] : [];
  }
  if (type === 'set') {
    const text = items.sets[0].suggestedMusic;
    return text ? [{icon: 'music-note', text}] : [];
  }
  const [{musicPath, musicName, musicDurationMs, cues, countNotes}] =
    items.routines;
  const musicTitle = musicName ?? t('packages.contents.music');
  const noteCount = countNotes.filter(note => note.text !== '').length;
  return compact<Detail>([
    musicPath !== undefined && {
      icon: 'music-note',
      text: `${musicTitle} · ${formatDuration(musicDurationMs)}`,
    },
    cues.length > 0 && {
      icon: 'flash',
      text: t('packages.contents.cues', {count: cues.length}),
    },
    noteCount > 0 && {
      icon: 'numeric-8-box-outline',
      text: t('packages.contents.countNotes', {count: noteCount}),
    },
    items.workbooks.length > 0 && {
      icon: 'notebook-outline',
      text: t('packages.contents.workbook'),
    },
  ]);
}

export function PackageSummary({
  content,
}: {
  content: PackageContent;
}): ReactElement {
  const {t} = useTranslation();
  const {moves, sets, routines} = content.items;
  const isLargeTextLayout = useIsLargeTextLayout();
  const mainItem = getMainItem(content);
  const itemCount = moves.length + sets.length + routines.length;
  const coverItem = [...sets, ...moves].find(item => item.coverPath);

  return (
    <Card>
      <View style={styles.row}>
        {!isLargeTextLayout && (
          <MoveCover move={coverItem ?? mainItem} style={styles.cover} />
        )}
        <View style={styles.text}>
          <AppText variant="label" tone="accent">
            {t(`packages.type.${content.type}`)}
          </AppText>
          <AppText role="heading" variant="heading">
            {mainItem.name}
          </AppText>
          <AppText tone="textMuted">
            {t('packages.itemCount', {count: itemCount})}
          </AppText>
        </View>
      </View>
      {listDetails(content, t).map(({icon, text}) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={20} tone="textMuted" />
          <AppText numberOfLines={2} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** Memoised, because its screen renders on every step of progress. */
export const PackageMoveList = memo(function MoveList({
  content: {type, items},
}: {
  content: PackageContent;
}): ReactElement | null {
  const {t} = useTranslation();
  const unlistedCount = items.moves.length - MAX_LISTED_MOVES;
  if (type === 'move' || items.moves.length === 0) {
    return null;
  }
  return (
    <Card title={t('packages.contents.moves', {count: items.moves.length})}>
      {items.moves.slice(0, MAX_LISTED_MOVES).map(move => (
        <ListRow
          key={move.id}
          title={move.name}
          subtitle={formatMoveDetails(move, t) || undefined}
          leading={<MoveThumbnail move={move} />}
        />
      ))}
      {unlistedCount > 0 && (
        <AppText tone="textMuted" align="center">
          {t('packages.contents.moreMoves', {count: unlistedCount})}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  cover: {width: 84, height: 84, borderRadius: RADIUS.md},
  text: {flex: 1},
});
