import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {ScreenFrame} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {ScreenProps} from '../../utils/routes';
import {TimelineEditor} from './TimelineEditor';

export function TimelineScreen({route}: ScreenProps<'Timeline'>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const routine = useFocusedSelector(
    state => state.routines[route.params.routineId],
  );
  const isDeleted = routine === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return isDeleted ? (
    <ScreenFrame layout="stage" title="" onBack={navigation.goBack} />
  ) : (
    <TimelineEditor key={routine.id} routine={routine} />
  );
}
