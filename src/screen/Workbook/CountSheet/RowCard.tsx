import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, IconButton, Touchable} from '../../../components';
import {formatDuration} from '../../../domain/formatDuration';
import {formatRowLabel} from '../../../domain/workbook/sheet/labels';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../utils/sizes';
import {ClipLanes} from './ClipLanes';
import {CountGrid} from './CountGrid';
import {NoteList} from './NoteList';
import type {RowProps} from './rowProps';

export const CARD_PADDING = SPACING.xs;

function RowCardView(props: RowProps): ReactElement {
  const {row, notes, cues, clips = [], trackNames, isLooped, actions} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const rowLabel = formatRowLabel(row, t);
  const time = formatDuration(row.startMs);
  const [rowNotes, countNotes] = partition(
    notes,
    ({note}) => note.scope === 'row',
  );
  return (
    <View role="group" aria-label={rowLabel} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('countSheet.rowNote', {row: rowLabel, time})}
          onPress={() => actions.editPosition({row, step: null})}
          style={styles.title}>
          <AppText variant="label">{rowLabel}</AppText>
          <AppText variant="caption" tone="textMuted">
            {time}
          </AppText>
          <Icon name="pencil-outline" size={16} tone="textMuted" />
        </Touchable>
        <IconButton
          role="switch"
          aria-checked={isLooped}
          icon="repeat"
          variant={isLooped ? 'secondary' : 'plain'}
          label={t('countSheet.loopRow', {row: rowLabel})}
          onPress={() => actions.setLoopedRow(isLooped ? null : row)}
        />
        <IconButton
          icon="dots-horizontal"
          label={t('countSheet.rowOptions', {row: rowLabel})}
          onPress={() => actions.openMenu(row)}
        />
      </View>
      {rowNotes.map(({note}) => (
        <Touchable
          key={note.id}
          aria-label={t('countSheet.editNote', {text: note.text})}
          onPress={() => actions.editNote(note)}
          style={styles.rowNote}>
          <AppText>{note.text}</AppText>
        </Touchable>
      ))}
      {row.eight ? (
        <CountGrid {...props} />
      ) : (
        <ClipLanes
          spans={clips}
          trackNames={trackNames}
          startColumn={0}
          endColumn={1}
        />
      )}
      <NoteList notes={countNotes} cues={cues} actions={actions} />
    </View>
  );
}

// Compared by value, because each save rebuilds the note lists of every row.
export const RowCard = memo(RowCardView, isEqual);

const useStyles = createStylesHook(palette => ({
  card: {
    marginBottom: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: RADIUS.md,
    backgroundColor: palette.surface,
  },
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  rowNote: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    margin: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm + 2,
    backgroundColor: palette.surfaceMuted,
  },
}));
