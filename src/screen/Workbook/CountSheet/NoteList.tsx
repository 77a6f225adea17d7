import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../../components';
import {getCueText} from '../../../domain/routine/labels';
import {
  formatItemLabel,
  formatStepLabel,
} from '../../../domain/workbook/sheet/labels';
import {MIN_TOUCH_SIZE, SPACING} from '../../../utils/sizes';
import type {RowProps} from './rowProps';

/** A row's count notes and cues in full. Short ones share a line. */
export function NoteList({
  notes = [],
  cues = [],
  actions,
}: Pick<RowProps, 'notes' | 'cues' | 'actions'>): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      {notes.map(({note, row, step}) => (
        <View key={note.id} style={styles.item}>
          <Touchable
            aria-label={t('countSheet.playFrom', {
              position: formatItemLabel({row, step}, note.atMs, t),
            })}
            onPress={() => actions.playFrom(step?.atMs ?? note.atMs)}
            style={styles.target}>
            <View style={styles.label}>
              <Icon name="play" size={14} tone="accent" />
              <AppText variant="label" tone="accent">
                {formatStepLabel(step, note.atMs)}
              </AppText>
            </View>
          </Touchable>
          <Touchable
            aria-label={t('countSheet.editNote', {text: note.text})}
            onPress={() => actions.editNote(note)}
            style={[styles.target, styles.text]}>
            <AppText>{note.text}</AppText>
          </Touchable>
        </View>
      ))}
      {cues.map(({cue, row, step}) => (
        <Touchable
          key={cue.id}
          aria-label={t('countSheet.cue', {
            position: formatItemLabel({row, step}, cue.atMs, t),
            text: getCueText(cue, t),
          })}
          onPress={() => actions.playFrom(cue.atMs)}
          style={styles.item}>
          <View style={styles.target}>
            <View style={styles.label}>
              <Icon name="flash" size={14} tone="warning" />
              <AppText variant="label" tone="warning">
                {formatStepLabel(step, cue.atMs)}
              </AppText>
            </View>
          </View>
          <View style={[styles.target, styles.text]}>
            <AppText tone="warning">{getCueText(cue, t)}</AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
  },
  item: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    paddingRight: SPACING.sm,
  },
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingTop: 11},
  label: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  text: {flexGrow: 1, flexShrink: 1},
});
