import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ScreenFrame} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';

export function TimelineScreen({route}: ScreenProps<'Timeline'>): ReactElement {
  const {routineId} = route.params;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const name = useAppSelector(state => state.routines[routineId]?.name ?? '');
  return (
    <ScreenFrame title={name} onBack={navigation.goBack}>
      <Button
        label={t('timeline.workbook')}
        onPress={() => navigation.navigate('Workbook', {routineId})}
      />
      <Button
        label={t('timeline.counts')}
        onPress={() =>
          navigation.navigate('CountEditor', {
            ownerType: 'routine',
            ownerId: routineId,
          })
        }
      />
      <Button
        label={t('common.practise')}
        onPress={() =>
          navigation.navigate('Studio', {refType: 'routine', refId: routineId})
        }
      />
    </ScreenFrame>
  );
}
