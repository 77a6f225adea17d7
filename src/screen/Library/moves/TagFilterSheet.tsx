import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Sheet} from '../../../components';
import {getTagKey} from '../../../domain/move/tags';
import {SPACING} from '../../../utils/sizes';
import {TagChips, type TagChipsProps} from './TagChips';

interface TagFilterSheetProps extends TagChipsProps {
  isOpen: boolean;
  onClose(): void;
}

export function TagFilterSheet({
  isOpen,
  onClose,
  tags,
  ...selection
}: TagFilterSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('library.tagFilter.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <View style={styles.tags}>
        <TagChips {...selection} tags={sortBy(tags, getTagKey)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
