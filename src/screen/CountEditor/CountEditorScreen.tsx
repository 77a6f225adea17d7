import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScreenFrame} from '../../components';
import {selectCountedRecord} from '../../core/counts/countOwner';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {CountEditor} from './CountEditor';

export function CountEditorScreen({
  route,
}: ScreenProps<'CountEditor'>): ReactElement {
  const {positionMs, ...owner} = route.params;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const record = useAppSelector(state => selectCountedRecord(state, owner));

  return record ? (
    <CountEditor
      key={record.id}
      owner={owner}
      record={record}
      initialPositionMs={positionMs}
    />
  ) : (
    <ScreenFrame title={t('countEditor.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="metronome"
        title={t('countEditor.missingOwner.title')}
        message={t('countEditor.missingOwner.message')}
      />
    </ScreenFrame>
  );
}
