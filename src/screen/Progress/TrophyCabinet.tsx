import orderBy from 'lodash/orderBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, Card, Icon, IconDisc, ListRow} from '../../components';
import {formatDate} from '../../domain/formatDate';
import type {Medal, Trophy} from '../../domain/progress/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {RADIUS} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';

function MedalDisc({medal}: {medal: Medal}): ReactElement {
  if (medal === 'finalist' || medal === 'other') {
    return <IconDisc icon={medal === 'finalist' ? 'seal' : 'trophy-outline'} />;
  }
  return (
    <View style={[styles.medal, {backgroundColor: FIXED_COLORS[medal]}]}>
      <Icon name="medal" color={FIXED_COLORS.onMedal} />
    </View>
  );
}

export function TrophyCabinet(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const trophiesById = useAppSelector(state => state.trophies);
  const trophies = orderBy(
    Object.values(trophiesById),
    ['date', 'event'],
    ['desc', 'asc'],
  );

  function describeTrophy({medal, placement, category, date}: Trophy): string {
    const medalName =
      medal === 'other' ? '' : t(`progress.trophies.medals.${medal}`);
    const result = [medalName, placement, category].filter(Boolean).join(' · ');
    return [result, formatDate(date)].filter(Boolean).join('\n');
  }

  return (
    <Card title={t('progress.trophies.title')}>
      {trophies.length === 0 && (
        <AppText tone="textMuted">{t('progress.trophies.empty')}</AppText>
      )}
      {trophies.map(trophy => (
        <ListRow
          key={trophy.id}
          leading={<MedalDisc medal={trophy.medal} />}
          title={trophy.event}
          subtitle={describeTrophy(trophy)}
          trailing={<Icon name="chevron-right" tone="textMuted" />}
          onPress={() =>
            navigation.navigate('TrophyEditor', {trophyId: trophy.id})
          }
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('progress.trophies.add')}
        onPress={() => navigation.navigate('TrophyEditor')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
