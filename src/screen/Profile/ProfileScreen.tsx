import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, IconButton, ScreenFrame} from '../../components';
import type {Routine} from '../../domain/routine/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlan} from '../../hooks/usePlan';
import {DancerName} from './DancerName';
import {RoutinePlayerSheet} from './RoutinePlayerSheet';
import {SectionCard} from './SectionCard';
import {useCv} from './useCv';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isPro, requirePro} = usePlan();
  const cv = useCv();
  const [playingRoutine, setPlayingRoutine] = useState<Routine | null>(null);

  function openExport(): void {
    if (requirePro('export')) {
      navigation.navigate('CvExport');
    }
  }

  return (
    <ScreenFrame
      title={t('profile.title')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <Card>
        <DancerName />
        {cv.entryCount > 0 && (
          <Button
            variant="secondary"
            icon={isPro ? 'export-variant' : 'lock'}
            label={t('profile.export.title')}
            onPress={openExport}
          />
        )}
      </Card>
      {cv.sections.map(section => (
        <SectionCard
          key={section.kind}
          section={section}
          onPlayRoutine={setPlayingRoutine}
        />
      ))}
      <RoutinePlayerSheet
        routine={playingRoutine}
        onClose={() => setPlayingRoutine(null)}
      />
    </ScreenFrame>
  );
}
