import {useField} from 'formik';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import {ActionSheet, AppText, type SheetAction} from '../../components';
import {insertSetItem, reorderSetItem} from '../../domain/set/setItems';
import type {SetItem} from '../../domain/set/types';
import {useAppSelector} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import {MAX_CONTENT_WIDTH, SPACING} from '../../utils/sizes';
import {AddMovesButton} from './AddMovesButton';
import {SetItemRow} from './SetItemRow';

const DROP_SPRING = {mass: 0.2, stiffness: 500, damping: 20};
/** Beyond the scroll view's touch slop, so that scrolling wins off the handle. */
const DRAG_ACTIVATION_DISTANCE = 12;

interface SetItemListProps {
  header: ReactNode;
  footer: ReactNode;
}

/** The form's `items`, in the scroll view that also holds its other fields. */
export function SetItemList({header, footer}: SetItemListProps): ReactElement {
  const {t} = useTranslation();
  const {createId, dragList} = useServices();
  const movesById = useAppSelector(state => state.moves);
  const [{value: items}, , {setValue: setItems}] = useField<SetItem[]>('items');
  const [menuIndex, setMenuIndex] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function getMoveName(index: number): string {
    return movesById[items[index]?.moveId]?.name ?? '';
  }

  function reorderItem(fromIndex: number, toIndex: number): void {
    const reorderedItems = reorderSetItem(items, fromIndex, toIndex);
    setItems(reorderedItems);
    AccessibilityInfo.announceForAccessibility(
      t('sets.moves.moved', {
        name: getMoveName(fromIndex),
        position: reorderedItems.indexOf(items[fromIndex]) + 1,
        total: items.length,
      }),
    );
  }

  function getMenuActions(index: number): SheetAction[] {
    const moveUp: SheetAction = {
      icon: 'arrow-up',
      label: t('sets.moves.moveUp'),
      onPress: () => reorderItem(index, index - 1),
    };
    const moveDown: SheetAction = {
      icon: 'arrow-down',
      label: t('sets.moves.moveDown'),
      onPress: () => reorderItem(index, index + 1),
    };
    return [
      ...(index > 0 ? [moveUp] : []),
      ...(index < items.length - 1 ? [moveDown] : []),
      {
        icon: 'repeat',
        label: t('sets.moves.repeat'),
        onPress: () =>
          setItems(
            insertSetItem(items, index + 1, {...items[index], id: createId()}),
          ),
      },
      {
        icon: 'playlist-remove',
        label: t('sets.moves.remove'),
        isDestructive: true,
        onPress: () => setItems(items.filter(item => item !== items[index])),
      },
    ];
  }

  function renderItem({
    item,
    getIndex,
    drag,
    isActive,
  }: RenderItemParams<SetItem>): ReactElement {
    const index = getIndex() ?? 0;
    return (
      <SetItemRow
        moveId={item.moveId}
        index={index}
        isDragging={isActive}
        onDragStart={drag}
        onReorder={toIndex => reorderItem(index, toIndex)}
        onOpenMenu={() => {
          setMenuIndex(index);
          setIsMenuOpen(true);
        }}
      />
    );
  }

  // The list forwards this prop to its gesture handler, but does not declare it.
  const scrollGestureProps = {enabled: dragList.isScrollGestureEnabled};
  return (
    <>
      <DraggableFlatList
        {...scrollGestureProps}
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        onDragEnd={({data}) => setItems(data)}
        animationConfig={DROP_SPRING}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <AppText role="heading" variant="label">
              {t('sets.moves.title')}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <AppText tone="textMuted" style={styles.empty}>
            {t('sets.moves.empty')}
          </AppText>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <AddMovesButton
              items={items}
              onAdd={moveId => setItems([...items, {id: createId(), moveId}])}
            />
            {footer}
          </View>
        }
      />
      <ActionSheet
        title={getMoveName(menuIndex)}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={getMenuActions(menuIndex)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
  },
  header: {gap: SPACING.lg, marginBottom: 6},
  empty: {marginBottom: SPACING.md},
  footer: {gap: SPACING.lg},
});
