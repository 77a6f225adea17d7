import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button} from '../../components';
import type {Product} from '../../services/billing';
import {formatRenewal} from './productLabels';

interface PurchaseButtonProps {
  product: Product;
  isSwitch: boolean;
  isBusy: boolean;
  disabled: boolean;
  onPress(): void;
}

function getLabel(
  {planId, trial}: Product,
  isSwitch: boolean,
  t: TFunction,
): string {
  if (isSwitch) {
    return t(`paywall.switchTo.${planId}`);
  }
  return trial
    ? t(`paywall.startTrial.${trial.unit}`, {count: trial.count})
    : t('paywall.subscribe');
}

/** The button, under the price that it commits to. */
export function PurchaseButton({
  product,
  isSwitch,
  ...buttonProps
}: PurchaseButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="caption" align="center">
        {formatRenewal(product, t)}
      </AppText>
      <Button label={getLabel(product, isSwitch, t)} {...buttonProps} />
    </>
  );
}
