import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Touchable} from '../../../components';
import {
  NUDGE_MS,
  renumberFromCount,
  scaleTempo,
  shiftBeats,
  shiftToOffBeat,
  type EditableGrid,
} from '../../../domain/count/beatEdits';
import type {SectionEdit} from '../../../domain/count/sectionEdits';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {CountButtons} from './CountButtons';
import type {SectionToolProps} from './types';

interface Adjustment {
  id: 'halve' | 'double' | 'offBeat' | 'earlier' | 'later';
  createEdit(grid: EditableGrid, index: number): SectionEdit;
}

const ADJUSTMENTS: Adjustment[] = [
  {id: 'halve', createEdit: (grid, index) => scaleTempo(grid, index, 0.5)},
  {id: 'double', createEdit: (grid, index) => scaleTempo(grid, index, 2)},
  {id: 'offBeat', createEdit: shiftToOffBeat},
  {
    id: 'earlier',
    createEdit: (grid, index) => shiftBeats(grid, index, -NUDGE_MS),
  },
  {id: 'later', createEdit: (grid, index) => shiftBeats(grid, index, NUDGE_MS)},
];

interface BeatToolsProps extends SectionToolProps {
  disabled: boolean;
}

/** One press for each likely mistake in tapped or detected counts. */
export function BeatTools({
  editing: {grid, submitEdit},
  index,
  disabled,
}: BeatToolsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        {ADJUSTMENTS.map(({id, createEdit}) => (
          <Touchable
            key={id}
            accessibilityHint={t(`countEditor.adjustments.${id}.hint`)}
            disabled={disabled}
            onPress={() => submitEdit(createEdit(grid, index))}
            style={styles.button}>
            <AppText variant="heading">
              {t(`countEditor.adjustments.${id}.symbol`)}
            </AppText>
            <AppText variant="caption" tone="textMuted">
              {t(`countEditor.adjustments.${id}.caption`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <CountButtons
        role="button"
        label={t('countEditor.renumber.label')}
        counts={range(2, grid.sections[index].beatsPerCount + 1)}
        disabled={disabled}
        getCountLabel={number => t('countEditor.renumber.option', {number})}
        onPress={count => submitEdit(renumberFromCount(grid, index, count))}
      />
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
  button: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: palette.surfaceMuted,
  },
}));
