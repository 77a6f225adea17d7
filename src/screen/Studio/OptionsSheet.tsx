import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChoiceChips,
  Icon,
  ListRow,
  Sheet,
  type SheetProps,
} from '../../components';
import {SUBDIVISIONS} from '../../domain/count/types';
import {getTrackName} from '../../domain/routine/labels';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {HandsFreeChooser} from '../../widgets/HandsFree';
import type {PracticeProps} from './usePractice';

const SUBDIVISION_CHOICES = ['saved', ...SUBDIVISIONS] as const;

type OptionsSheetProps = PracticeProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function OptionsSheet({
  practice: {reference, controls, handsFree, picture},
  isOpen,
  onClose,
}: OptionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const speakerDelayMs = useAppSelector(state => state.settings.speakerDelayMs);
  const trackNames =
    reference.type === 'routine' ? reference.routine.trackNames : [];
  const chevron = <Icon name="chevron-right" tone="textMuted" />;

  return (
    <Sheet title={t('studio.options')} isOpen={isOpen} onClose={onClose}>
      <HandsFreeChooser
        handsFree={handsFree}
        isCameraOn={picture.camera.status === 'on'}
      />
      {trackNames.length > 1 && (
        <ChoiceChips
          label={t('studio.track')}
          options={trackNames.map((_name, track) => ({
            value: track,
            label: getTrackName(trackNames, track, t),
          }))}
          value={controls.track}
          onChange={controls.setTrack}
        />
      )}
      <ChoiceChips
        label={t('studio.subdivision')}
        options={SUBDIVISION_CHOICES.map(value => ({
          value,
          label: t(`studio.subdivisions.${value}`),
        }))}
        value={controls.subdivisionOverride ?? 'saved'}
        onChange={choice =>
          controls.setSubdivisionOverride(choice === 'saved' ? null : choice)
        }
      />
      <ListRow
        icon="metronome"
        title={t('studio.editCounts')}
        subtitle={t('studio.editCountsDescription')}
        trailing={chevron}
        onPress={() => {
          onClose();
          controls.openCountEditor();
        }}
      />
      <ListRow
        icon="speaker-bluetooth"
        title={t('studio.speakerDelay.title')}
        subtitle={t('studio.speakerDelay.value', {delayMs: speakerDelayMs})}
        trailing={chevron}
        onPress={() => {
          onClose();
          navigation.navigate('SpeakerDelay');
        }}
      />
    </Sheet>
  );
}
