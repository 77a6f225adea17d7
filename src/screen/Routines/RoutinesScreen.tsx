import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, ScreenFrame} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';

export function RoutinesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const routines = useAppSelector(state => state.routines);
  return (
    <ScreenFrame title={t('common.tabs.RoutinesTab')}>
      {Object.values(routines).map(({id, name}) => (
        <ListRow
          key={id}
          title={name}
          onPress={() => navigation.navigate('Timeline', {routineId: id})}
        />
      ))}
    </ScreenFrame>
  );
}
