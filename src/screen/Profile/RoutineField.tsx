import {useField} from 'formik';
import sortBy from 'lodash/sortBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, Icon, ListRow, Sheet} from '../../components';
import {toSearchText} from '../../domain/move/searchText';
import {useAppSelector} from '../../hooks/useStore';

export function RoutineField(): ReactElement {
  const {t} = useTranslation();
  const [{value: routineId}, , {setValue}] = useField<string | undefined>(
    'routineId',
  );
  const routinesById = useAppSelector(state => state.routines);
  const [isChoosing, setIsChoosing] = useState(false);
  const linkedRoutine = routineId ? routinesById[routineId] : undefined;
  const routines = sortBy(Object.values(routinesById), ({name}) =>
    toSearchText(name),
  );

  function chooseRoutine(chosenId: string | undefined): void {
    setValue(chosenId);
    setIsChoosing(false);
  }

  return (
    <View>
      <Card>
        <ListRow
          icon="movie-open-play-outline"
          title={linkedRoutine?.name ?? t('profile.editor.chooseRoutine')}
          subtitle={t(
            linkedRoutine
              ? 'profile.editor.routine'
              : 'profile.editor.routineHint',
          )}
          trailing={<Icon name="chevron-right" tone="textMuted" />}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      <Sheet
        title={t('profile.editor.chooseRoutine')}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}>
        {routines.length === 0 && (
          <AppText tone="textMuted">{t('profile.editor.noRoutines')}</AppText>
        )}
        {linkedRoutine && (
          <ListRow
            icon="link-off"
            title={t('profile.editor.noRoutine')}
            onPress={() => chooseRoutine(undefined)}
          />
        )}
        {routines.map(({id, name}) => (
          <ListRow
            key={id}
            icon="movie-open-play-outline"
            title={name}
            trailing={id === routineId && <Icon name="check" tone="accent" />}
            onPress={() => chooseRoutine(id)}
          />
        ))}
      </Sheet>
    </View>
  );
}
