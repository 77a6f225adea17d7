import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, TextField} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {BeatDetectionStatus} from '../../widgets/BeatDetection';
import {TagInput} from '../../widgets/TagInput';
import type {MoveForm} from './useMoveForm';

interface MoveFieldsProps {
  draftId: string;
  form: MoveForm;
}

export function MoveFields({draftId, form}: MoveFieldsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {values, inputRefs, changeFields, finishBpm} = form;
  const owner = {ownerType: 'moveDraft', ownerId: draftId} as const;

  // The field can keep its focus while the count editor changes the BPM.
  useEffect(
    () => navigation.addListener('blur', finishBpm),
    [finishBpm, navigation],
  );

  return (
    <Card>
      <TextField
        ref={inputRefs.name}
        label={t('moveEditor.name.label')}
        value={values.name}
        error={form.nameError}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={name => changeFields({name})}
        onBlur={form.finishName}
      />
      <TagInput
        ref={inputRefs.tags}
        initialTags={values.tags}
        onChange={tags => changeFields({tags})}
      />
      <TextField
        ref={inputRefs.typedBpm}
        label={t('moveEditor.bpm.label')}
        placeholder={t('moveEditor.bpm.placeholder')}
        value={form.bpmText}
        error={form.bpmError}
        inputMode="decimal"
        returnKeyType="done"
        onChangeText={form.changeBpm}
        onBlur={finishBpm}
        trailing={
          <Button
            isCompact
            variant="plain"
            icon="metronome"
            label={t('moveEditor.bpm.counts')}
            onPress={() => navigation.navigate('CountEditor', owner)}
          />
        }
      />
      <BeatDetectionStatus {...owner} onAccept={form.replaceCounts} />
      <TextField
        multiline
        label={t('moveEditor.notes.label')}
        placeholder={t('moveEditor.notes.placeholder')}
        value={values.notes}
        onChangeText={notes => changeFields({notes})}
      />
    </Card>
  );
}
