import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components';

/** Focusable, so that a hardware keyboard can scroll it. */
export function PrivacyStatement(): ReactElement {
  const {t} = useTranslation();
  return (
    <View tabIndex={0}>
      <AppText>{t('settings.privacy.statement')}</AppText>
    </View>
  );
}
