import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Banner, Button, Card, Toggle} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {useAppSelector} from '../../hooks/useStore';
import {LinkRow, SheetRow} from './rows';

export function PracticeCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const health = useHealthAccess();
  const delayMs = useAppSelector(state => state.settings.speakerDelayMs);
  return (
    <Card title={t('settings.practice.title')}>
      <Toggle
        icon="heart-pulse"
        label={t('settings.practice.health')}
        description={t('settings.practice.healthHint')}
        isOn={health.isEnabled}
        onChange={health.setEnabled}
      />
      {health.failure && (
        <Banner
          message={t(`settings.practice.healthFailure.${health.failure}`)}>
          {health.failure === 'denied' && (
            <Button
              variant="secondary"
              isCompact
              label={t('common.openSettings')}
              onPress={() => health.openSettings()}
            />
          )}
        </Banner>
      )}
      <LinkRow
        icon="speaker-bluetooth"
        title={t('studio.speakerDelay.title')}
        subtitle={t('studio.speakerDelay.value', {delayMs})}
        onPress={() => navigation.navigate('SpeakerDelay')}
      />
      <SheetRow
        icon="television"
        title={t('settings.practice.externalDisplay')}
        subtitle={t('settings.practice.externalDisplayHint')}>
        <AppText>{t('settings.practice.externalDisplayInfo')}</AppText>
      </SheetRow>
    </Card>
  );
}
