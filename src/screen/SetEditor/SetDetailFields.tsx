import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormBpmField, FormTextField} from '../../components';
import {SetCoverField} from './SetCoverField';

export function SetDetailFields(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SetCoverField />
      <FormTextField
        name="suggestedMusic"
        icon="music-note"
        label={t('sets.suggestedMusic')}
        placeholder={t('sets.suggestedMusicPlaceholder')}
      />
      <FormBpmField
        name="startBpm"
        icon="metronome"
        label={t('sets.startBpm')}
        hint={t('sets.startBpmHint')}
      />
      <FormTextField name="notes" multiline label={t('sets.notes')} />
    </>
  );
}
