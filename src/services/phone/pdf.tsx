import {moveFile} from '@dr.pogodin/react-native-fs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Pdf from 'react-native-pdf';
import {SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import type {PdfService, PdfViewProps} from '../pdf';
import {phoneFiles, prepareTargetPath} from './files';

const FIT_WIDTH_POLICY = 0;
/** iOS accepts only six hexadecimal digits, and defaults to beige. */
const PAPER_COLOR = '#FFFFFF';

function PdfView({path, label, onError}: PdfViewProps): ReactElement {
  return (
    <View aria-label={label} style={styles.view}>
      <Pdf
        source={{uri: phoneFiles.getUri(path)}}
        fitPolicy={FIT_WIDTH_POLICY}
        spacing={SPACING.md}
        maxScale={5}
        trustAllCerts={false}
        onError={onError}
        style={styles.view}
      />
    </View>
  );
}

export const phonePdf: PdfService = {
  async writePdf(html, {widthPt, heightPt}, targetPath) {
    const {filePath} = await generatePDF({
      html,
      width: widthPt,
      height: heightPt,
      padding: 0,
      bgColor: PAPER_COLOR,
      shouldPrintBackgrounds: true,
    });
    // iOS reports success after a failed write, in which case this rejects.
    await moveFile(filePath, await prepareTargetPath(targetPath));
  },
  PdfView,
};

const styles = StyleSheet.create({
  view: {flex: 1, backgroundColor: FIXED_COLORS.clear},
});
