import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, IconButton} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useIsLargeTextLayout} from '../../hooks/useIsLargeTextLayout';
import {useAppSelector} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import {RADIUS, SPACING} from '../../utils/sizes';
import {MoveThumbnail} from '../../widgets/MoveCover';
import {formatMoveDetails} from '../../widgets/MovePicker';

interface SetItemRowProps {
  moveId: string;
  index: number;
  isDragging: boolean;
  onDragStart(): void;
  onReorder(toIndex: number): void;
  onOpenMenu(): void;
}

export function SetItemRow({
  moveId,
  index,
  isDragging,
  onDragStart,
  onReorder,
  onOpenMenu,
}: SetItemRowProps): ReactElement | null {
  const {t} = useTranslation();
  const {dragList} = useServices();
  const styles = useStyles();
  const isLargeTextLayout = useIsLargeTextLayout();
  const move = useAppSelector(state => state.moves[moveId]);

  if (!move) {
    return null;
  }
  const {name} = move;
  const details = formatMoveDetails(move, t);
  return (
    <View testID="set-item" style={[styles.row, isDragging && styles.dragging]}>
      <IconButton
        icon="drag-vertical"
        label={t('sets.moves.reorder', {name})}
        onPressIn={onDragStart}
        accessibilityActions={[
          {name: 'moveUp', label: t('sets.moves.moveUp')},
          {name: 'moveDown', label: t('sets.moves.moveDown')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onReorder(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        style={dragList.handleStyle}
      />
      {!isLargeTextLayout && <MoveThumbnail move={move} />}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {t('sets.moves.numberedName', {position: index + 1, name})}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" tone="textMuted" numberOfLines={1}>
            {details}
          </AppText>
        )}
      </View>
      <IconButton
        icon="dots-horizontal"
        label={t('sets.moves.options', {name})}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  dragging: {borderColor: palette.accent},
  text: {flex: 1, marginLeft: SPACING.md},
}));
