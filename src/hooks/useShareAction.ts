import {useTranslation} from 'react-i18next';
import type {ReferenceType} from '../domain/progress/practice';
import {useAppNavigation} from './useAppNavigation';
import {usePlan} from './usePlan';

interface ShareAction {
  label: string;
  description: string;
  icon: 'share-variant';
  isLocked: boolean;
  onPress(): void;
}

/** The "Share" item of a menu. On the free tier it opens the Paywall. */
export function useShareAction(
  refType: ReferenceType,
  refId: string,
): ShareAction {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isPro, requirePro} = usePlan();
  return {
    label: t('packages.share'),
    description: t('packages.shareHint'),
    icon: 'share-variant',
    isLocked: !isPro,
    onPress() {
      if (requirePro('export')) {
        navigation.navigate('PackageExport', {refType, refId});
      }
    },
  };
}
