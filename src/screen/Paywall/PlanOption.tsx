import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, ListRow} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import type {Product} from '../../services/billing';
import {RADIUS, SPACING} from '../../utils/sizes';
import {formatPrice} from './productLabels';

interface PlanOptionProps {
  product: Product;
  /** Displayed at the end of the row. */
  note?: string;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  product,
  note,
  isSelected,
  disabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`paywall.plans.${product.planId}`)}
      subtitle={formatPrice(product, t)}
      leading={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          tone={isSelected ? 'accent' : 'textMuted'}
        />
      }
      trailing={
        note !== undefined && (
          <AppText
            variant="caption"
            tone="accent"
            align="right"
            style={styles.note}>
            {note}
          </AppText>
        )
      }
      disabled={disabled}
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
  note: {maxWidth: '40%'},
  selected: {borderColor: palette.accent},
}));
