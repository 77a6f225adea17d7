import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import type {Product} from '../../services/billing';
import {RADIUS, SPACING} from '../../utils/sizes';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({
  product,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`paywall.plans.${product.planId}`)}
      subtitle={t(`paywall.price.${product.planId}`, {
        price: product.displayPrice,
      })}
      leading={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          tone={isSelected ? 'accent' : 'textMuted'}
        />
      }
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    />
  );
}

const useStyles = createStylesHook(palette => ({
  option: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: {borderColor: palette.accent},
}));
