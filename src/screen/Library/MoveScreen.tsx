import {useFocusEffect} from '@react-navigation/native';
import compact from 'lodash/compact';
import moment from 'moment';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ScreenFrame} from '../../components';
import {getMoveBpm} from '../../domain/move/moveBpm';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {SPACING} from '../../utils/sizes';
import {MoveActions} from './moveDetails/MoveActions';
import {MoveNotes} from './moveDetails/MoveNotes';
import {MoveVideo} from './moveDetails/MoveVideo';

export function MoveScreen({route}: ScreenProps<'Move'>): ReactElement {
  const {moveId} = route.params;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const move = useAppSelector(state => state.moves[moveId]);
  const isDeleted = !move;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.popTo('Library');
      }
    }, [isDeleted, navigation]),
  );

  if (isDeleted) {
    return <ScreenFrame title="" onBack={navigation.goBack} />;
  }
  const bpm = getMoveBpm(move);
  const subtitle = compact([
    bpm && t('common.bpmValue', {bpm}),
    t(`library.move.added.${move.sourceType}`, {
      date: moment(move.createdAt).format('D MMM YYYY'),
    }),
  ]).join(' · ');

  return (
    <ScreenFrame
      title={move.name}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={
        <View style={styles.footer}>
          <Button
            variant="secondary"
            icon="pencil"
            label={t('common.edit')}
            onPress={() => navigation.navigate('MoveEditor', {moveId})}
          />
          <Button
            icon="dance-ballroom"
            label={t('common.practise')}
            onPress={() =>
              navigation.navigate('Studio', {refType: 'move', refId: moveId})
            }
            style={styles.mainAction}
          />
        </View>
      }>
      <MoveVideo move={move} />
      <MoveNotes move={move} />
      <MoveActions move={move} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  mainAction: {flexGrow: 1},
});
