import xor from 'lodash/xor';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ChoiceChips, Sheet, Toggle} from '../../components';
import {ORIENTATIONS, PAPERS} from '../../domain/document/types';
import {listPrintedParts} from '../../domain/workbook/handout/createHandout';
import {
  HANDOUT_PARTS,
  type HandoutOptions,
} from '../../domain/workbook/handout/types';
import {SPACING} from '../../utils/sizes';

interface OptionsSheetProps {
  initialOptions: HandoutOptions;
  isOpen: boolean;
  /** Reports the choices once, so that the pages are made once. */
  onClose(options: HandoutOptions): void;
}

export function OptionsSheet({
  initialOptions,
  isOpen,
  onClose,
}: OptionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const [options, setOptions] = useState(initialOptions);
  const printedParts = listPrintedParts(options);
  return (
    <Sheet
      title={t('handout.options.title')}
      isOpen={isOpen}
      onClose={() => onClose(options)}
      footer={
        <Button label={t('common.done')} onPress={() => onClose(options)} />
      }>
      <View style={styles.pageSetup}>
        <ChoiceChips
          label={t('handout.options.paper')}
          options={PAPERS.map(value => ({
            value,
            label: t(`handout.paper.${value}`),
          }))}
          value={options.paper}
          onChange={paper => setOptions({...options, paper})}
        />
        <ChoiceChips
          label={t('handout.options.orientation')}
          options={ORIENTATIONS.map(value => ({
            value,
            label: t(`handout.orientation.${value}`),
          }))}
          value={options.orientation}
          onChange={orientation => setOptions({...options, orientation})}
        />
      </View>
      <View>
        {HANDOUT_PARTS.map(part => (
          <Toggle
            key={part}
            label={t(`handout.parts.${part}`)}
            isOn={printedParts.includes(part)}
            disabled={options.isBlank && part !== 'sections'}
            onChange={() =>
              setOptions({...options, parts: xor(options.parts, [part])})
            }
          />
        ))}
      </View>
      <Toggle
        label={t('handout.options.blank')}
        description={t('handout.options.blankDescription')}
        isOn={options.isBlank}
        onChange={isBlank => setOptions({...options, isBlank})}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pageSetup: {gap: SPACING.sm},
});
