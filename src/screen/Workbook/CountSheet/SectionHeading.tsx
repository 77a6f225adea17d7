import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components';
import type {SheetGrid} from '../../../domain/workbook/sheet/grid';
import {
  formatSectionDetails,
  formatSectionName,
} from '../../../domain/workbook/sheet/labels';
import {SPACING} from '../../../utils/sizes';

interface SectionHeadingProps {
  grid: SheetGrid;
  sectionIndex: number;
}

export function SectionHeading({
  grid,
  sectionIndex,
}: SectionHeadingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={styles.name}>
        {formatSectionName(grid, sectionIndex, t)}
      </AppText>
      <AppText variant="caption" tone="textMuted">
        {formatSectionDetails(grid, sectionIndex, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  name: {maxWidth: '100%'},
});
