import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../utils/sizes';

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

export function CardList<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, paddingTop: SPACING.sm},
  separator: {height: SPACING.md},
});
