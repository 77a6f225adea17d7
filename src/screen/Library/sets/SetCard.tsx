import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, IconButton, Touchable} from '../../../components';
import {getSetCover} from '../../../domain/set/setCover';
import type {MoveSet} from '../../../domain/set/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {useIsLargeTextLayout} from '../../../hooks/useIsLargeTextLayout';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {MoveCover} from '../../../widgets/MoveCover';

export function SetCard({set}: {set: MoveSet}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isLargeTextLayout = useIsLargeTextLayout();
  const cover = useAppSelector(state => getSetCover(set, state.moves));
  const details = compact([
    t('library.moveCount', {count: set.items.length}),
    set.startBpm && t('sets.fromBpm', {bpm: set.startBpm}),
  ]).join(' · ');

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('SetEditor', {setId: set.id})}
        style={styles.summary}>
        {!isLargeTextLayout && <MoveCover move={cover} style={styles.cover} />}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={3}>
            {set.name}
          </AppText>
          <AppText variant="caption" tone="accent">
            {details}
          </AppText>
          {set.suggestedMusic !== '' && (
            <AppText variant="caption" tone="textMuted" numberOfLines={1}>
              {set.suggestedMusic}
            </AppText>
          )}
        </View>
      </Touchable>
      {set.items.length > 0 && (
        <IconButton
          icon="play"
          variant="secondary"
          label={t('sets.practise', {name: set.name})}
          onPress={() =>
            navigation.navigate('Studio', {refType: 'set', refId: set.id})
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    marginBottom: SPACING.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  cover: {width: 72, height: 88, borderRadius: RADIUS.md},
  text: {flex: 1},
});
