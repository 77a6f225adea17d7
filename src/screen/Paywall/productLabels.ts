import type {TFunction} from 'i18next';
import type {Product} from '../../services/billing';

export function formatPrice(
  {planId, displayPrice}: Product,
  t: TFunction,
): string {
  return t(`paywall.price.${planId}`, {price: displayPrice});
}

export function formatTrialLength(
  {trial}: Product,
  t: TFunction,
): string | undefined {
  return trial && t(`paywall.trialLength.${trial.unit}`, {count: trial.count});
}

export function formatRenewal(product: Product, t: TFunction): string {
  const price = formatPrice(product, t);
  const trialLength = formatTrialLength(product, t);
  return t('paywall.renewal', {
    price: trialLength
      ? t('paywall.priceAfterTrial', {trialLength, price})
      : price,
  });
}
