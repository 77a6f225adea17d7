import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, IconButton, ListRow} from '../../../components';
import {findSectionIndex} from '../../../domain/count/beatMath';
import {addSection, deleteSection} from '../../../domain/count/sectionEdits';
import {suggestSection} from '../../../domain/count/suggestSection';
import type {CountSection} from '../../../domain/count/types';
import {formatTime} from '../../../domain/parseTime';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {usePalette} from '../../../hooks/usePalette';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {useClockValue, type Playback} from '../../../widgets/Player';
import {getSectionColor} from '../monitor/sectionBands';
import type {CountEditing} from '../useCountEditing';

interface SectionListProps {
  editing: CountEditing;
  playback: Playback;
  /** Empty for a move without counts. */
  sections: readonly CountSection[];
  onEdit(section: CountSection): void;
}

export function SectionList({
  editing: {grid, submitEdit},
  playback: {clock, seekTo},
  sections,
  onEdit,
}: SectionListProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const currentIndex = useClockValue(clock, positionMs => {
    'worklet';
    return findSectionIndex(sections, positionMs);
  });

  function addAtPlayhead(kind: CountSection['kind']): void {
    const section = suggestSection(sections, clock.getPositionMs());
    submitEdit(addSection(grid, {...section, kind}));
  }

  function renderSection(section: CountSection, index: number): ReactElement {
    const name =
      section.name ?? t('countEditor.section.defaultName', {number: index + 1});
    const tempo =
      section.kind === 'rest'
        ? t('countEditor.section.rest')
        : t('common.bpmValue', {bpm: section.bpm});
    const backgroundColor = getSectionColor(section, index, palette);
    return (
      <View
        key={section.startMs}
        style={[styles.section, index === currentIndex && styles.current]}>
        <ListRow
          title={name}
          subtitle={`${formatTime(section.startMs)} · ${tempo}`}
          leading={<View style={[styles.swatch, {backgroundColor}]} />}
          onPress={() => seekTo(section.startMs)}
          style={styles.summary}
        />
        <IconButton
          icon="pencil-outline"
          label={t('countEditor.section.editNamed', {name})}
          onPress={() => onEdit(section)}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('countEditor.section.deleteNamed', {name})}
          onPress={() => submitEdit(deleteSection(grid, index))}
        />
      </View>
    );
  }

  if (sections.length === 0) {
    return <Banner message={t('countEditor.section.empty')} />;
  }
  return (
    <>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t('countEditor.section.add')}
          onPress={() => addAtPlayhead('counted')}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          icon="music-rest-quarter"
          label={t('countEditor.section.addRest')}
          onPress={() => addAtPlayhead('rest')}
          style={styles.button}
        />
      </View>
      {sections.map(renderSection)}
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  current: {borderColor: palette.accent},
  summary: {flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.xs},
  swatch: {width: 6, height: 28, borderRadius: RADIUS.pill},
}));
