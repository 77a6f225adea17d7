import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, IconButton, Touchable} from '../../components';
import type {CvSection} from '../../domain/cv/createCv';
import type {Routine} from '../../domain/routine/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsLargeTextLayout} from '../../hooks/useIsLargeTextLayout';
import {MIN_TOUCH_SIZE, SPACING} from '../../utils/sizes';

interface SectionCardProps {
  section: CvSection;
  onPlayRoutine(routine: Routine): void;
}

export function SectionCard({
  section: {kind, heading, items},
  onPlayRoutine,
}: SectionCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeTextLayout = useIsLargeTextLayout();
  return (
    <Card
      title={heading}
      style={styles.card}
      action={
        <IconButton
          icon="plus"
          variant="secondary"
          label={t(`profile.addEntry.${kind}`)}
          onPress={() => navigation.navigate('CvEntryEditor', {kind})}
        />
      }>
      {items.length === 0 && (
        <AppText tone="textMuted">{t(`profile.emptySection.${kind}`)}</AppText>
      )}
      {items.map(({id, title, details, dates, routine}) => (
        <View key={id} style={[styles.item, !isLargeTextLayout && styles.row]}>
          <Touchable
            onPress={() =>
              navigation.navigate('CvEntryEditor', {kind, entryId: id})
            }
            style={[styles.entry, !isLargeTextLayout && styles.entryInRow]}>
            <AppText variant="label">{title}</AppText>
            {details !== '' && (
              <AppText style={styles.details}>{details}</AppText>
            )}
            <AppText variant="caption" tone="textMuted">
              {dates}
            </AppText>
          </Touchable>
          {routine && (
            <IconButton
              icon="play"
              variant="primary"
              label={t('profile.playRoutine', {name: routine.name})}
              onPress={() => onPlayRoutine(routine)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {gap: 10},
  item: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  entryInRow: {flex: 1},
  entry: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  details: {fontSize: 13, lineHeight: 20},
}));
