import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, IconButton, ListRow} from '../../components';
import type {Eight} from '../../domain/count/types';

interface EightStepperProps {
  boundary: 'start' | 'end';
  eights: readonly Eight[];
  index: number;
  onChange(index: number): void;
}

export function EightStepper({
  boundary,
  eights,
  index,
  onChange,
}: EightStepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      title={t(`studio.loop.${boundary}.label`)}
      trailing={
        <>
          <IconButton
            variant="muted"
            icon="minus"
            label={t(`studio.loop.${boundary}.earlier`)}
            disabled={index === 0}
            onPress={() => onChange(index - 1)}
          />
          <AppText
            aria-live="polite"
            variant="heading"
            align="center"
            style={styles.value}>
            {eights[index].number}
          </AppText>
          <IconButton
            variant="muted"
            icon="plus"
            label={t(`studio.loop.${boundary}.later`)}
            disabled={index === eights.length - 1}
            onPress={() => onChange(index + 1)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({value: {minWidth: 32}});
