import range from 'lodash/range';
import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceChips} from '../../../components';
import {
  COUNT_PRESETS,
  findPresetId,
  PRESET_IDS,
} from '../../../domain/count/presets';
import {updateSection} from '../../../domain/count/sectionEdits';
import {
  MAX_BEATS_PER_COUNT,
  MIN_BEATS_PER_COUNT,
  SUBDIVISIONS,
  type CountSection,
} from '../../../domain/count/types';
import {CountButtons} from './CountButtons';
import type {SectionToolProps} from './types';

const CYCLE_LENGTHS = range(MIN_BEATS_PER_COUNT, MAX_BEATS_PER_COUNT + 1);

export function CountingTools({
  editing: {grid, submitEdit},
  index,
}: SectionToolProps): ReactElement {
  const {t} = useTranslation();
  const section = grid.sections[index];
  const {beatsPerCount, firstCount = 1, silentCounts = []} = section;
  const counts = range(1, beatsPerCount + 1);

  function changeSection(changes: Partial<CountSection>): void {
    submitEdit(updateSection(grid, index, changes));
  }

  return (
    <>
      <ChoiceChips
        label={t('countEditor.presetLabel')}
        options={PRESET_IDS.map(value => ({
          value,
          label: t(`countEditor.presets.${value}`),
        }))}
        value={findPresetId(section)}
        onChange={presetId => changeSection(COUNT_PRESETS[presetId])}
      />
      <ChoiceChips
        label={t('countEditor.subdivisionLabel')}
        options={SUBDIVISIONS.map(value => ({
          value,
          label: t(`countEditor.subdivisions.${value}`),
        }))}
        value={section.subdivision}
        onChange={subdivision => changeSection({subdivision})}
      />
      <CountButtons
        role="radio"
        label={t('countEditor.cycle.label')}
        counts={CYCLE_LENGTHS}
        selectedCounts={[beatsPerCount]}
        getCountLabel={number => t('countEditor.cycle.option', {number})}
        onPress={count => changeSection({beatsPerCount: count})}
      />
      <CountButtons
        role="checkbox"
        label={t('countEditor.silentCounts.label')}
        counts={counts}
        selectedCounts={silentCounts}
        getCountLabel={number => t('countEditor.silentCounts.option', {number})}
        onPress={count =>
          changeSection({silentCounts: xor(silentCounts, [count])})
        }
      />
      <CountButtons
        role="radio"
        label={t('countEditor.firstCount.label')}
        counts={counts}
        selectedCounts={[firstCount]}
        getCountLabel={number => t('countEditor.firstCount.option', {number})}
        onPress={count => changeSection({firstCount: count})}
      />
    </>
  );
}
