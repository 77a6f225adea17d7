import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {AppText, Card, ScreenFrame} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {PrivacyStatement} from '../../widgets/PrivacyStatement';
import {Licences} from './Licences';
import {PlanCard} from './PlanCard';
import {PracticeCard} from './PracticeCard';
import {LinkRow, SheetRow} from './rows';
import {ThemePicker} from './ThemePicker';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title={t('settings.title')} onBack={navigation.goBack}>
      <PlanCard />
      <ThemePicker />
      <PracticeCard />
      <Card>
        <LinkRow
          icon="file-import-outline"
          title={t('settings.files.open')}
          subtitle={t('settings.files.openHint')}
          onPress={() => navigation.navigate('PackageImport')}
        />
      </Card>
      <Card title={t('settings.about')}>
        <SheetRow
          icon="shield-lock-outline"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.summary')}>
          <PrivacyStatement />
        </SheetRow>
        <SheetRow icon="license" title={t('settings.licences.title')}>
          <Licences />
        </SheetRow>
      </Card>
      <AppText variant="caption" tone="textMuted" align="center">
        {t('settings.version', {version})}
      </AppText>
    </ScreenFrame>
  );
}
