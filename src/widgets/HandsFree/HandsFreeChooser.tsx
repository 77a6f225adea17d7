import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Banner, Button, ChoiceChips} from '../../components';
import type {HandsFreeMode} from '../../domain/settings/types';
import {useServices} from '../../services/ServicesContext';
import {SPACING} from '../../utils/sizes';
import type {HandsFreeProps} from './useHandsFree';

const MODES: HandsFreeMode[] = ['off', 'voice', 'gesture'];

interface HandsFreeChooserProps extends HandsFreeProps {
  isCameraOn: boolean;
}

export function HandsFreeChooser({
  handsFree: {mode, setMode, problem},
  isCameraOn,
}: HandsFreeChooserProps): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const isDenied = problem === 'microphoneDenied' || problem === 'speechDenied';
  return (
    <View style={styles.chooser}>
      <ChoiceChips
        label={t('handsFree.title')}
        options={MODES.map(value => ({
          value,
          label: t(`handsFree.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      {problem ? (
        <Banner
          type="warning"
          title={t(`handsFree.problems.${problem}.reason`)}
          message={t(`handsFree.problems.${problem}.remedy`)}>
          {isDenied && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.openSettings')}
              onPress={() => permissions.openSettings()}
            />
          )}
        </Banner>
      ) : (
        <AppText variant="caption" tone="textMuted">
          {t(`handsFree.hints.${mode}`)}
        </AppText>
      )}
      {mode === 'gesture' && !isCameraOn && (
        <Banner type="warning" message={t('handsFree.needsCamera')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({chooser: {gap: SPACING.xs}});
