import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Icon} from '../../components';
import {SPACING} from '../../utils/sizes';

const BENEFITS = [
  {id: 'unlimited', icon: 'infinity'},
  {id: 'slowPlayback', icon: 'speedometer-slow'},
  {id: 'cues', icon: 'flash'},
  {id: 'export', icon: 'export-variant'},
  {id: 'insights', icon: 'heart-pulse'},
  {id: 'themes', icon: 'palette'},
] as const;

export function BenefitList(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      {BENEFITS.map(({id, icon}) => (
        <View key={id} style={styles.row}>
          <Icon name={icon} tone="accent" />
          <AppText style={styles.text}>{t(`paywall.benefits.${id}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1, fontSize: 14},
});
