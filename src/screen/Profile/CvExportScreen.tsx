import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScreenFrame, SegmentedControl} from '../../components';
import {createCvDocument} from '../../domain/cv/createCvDocument';
import {getDefaultPaper} from '../../domain/document/pageSetup';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {MAX_CONTENT_WIDTH, SPACING} from '../../utils/sizes';
import {DocumentPreview} from '../../widgets/DocumentPreview';
import {ImageExport} from './ImageExport';
import {useCv} from './useCv';

const FORMATS = ['pdf', 'png'] as const;
type Format = (typeof FORMATS)[number];

export function CvExportScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const cv = useCv();
  const [format, setFormat] = useState<Format>('pdf');
  const printDocument = useMemo(
    () => createCvDocument(cv, getDefaultPaper(), t),
    [cv, t],
  );

  return (
    <ScreenFrame
      layout="fill"
      title={t('profile.export.title')}
      onBack={navigation.goBack}>
      <View style={styles.formats}>
        <SegmentedControl<Format>
          label={t('profile.export.format')}
          options={FORMATS.map(value => ({
            value,
            label: t(`profile.export.formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </View>
      {format === 'pdf' ? (
        <DocumentPreview printDocument={printDocument} />
      ) : (
        <ImageExport cv={cv} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  formats: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
});
