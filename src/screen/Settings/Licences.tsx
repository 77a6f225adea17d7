import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Button} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {SPACING} from '../../utils/sizes';
import {showToast} from '../../utils/toast';

const CREDITS = [
  {
    id: 'ffmpeg',
    licenceUrl: 'https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html',
    sourceUrl: 'https://github.com/FFmpeg/FFmpeg/tree/n8.0.1',
  },
  {
    id: 'handModel',
    licenceUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
    sourceUrl: 'https://github.com/google-ai-edge/mediapipe',
  },
  {
    id: 'poppins',
    licenceUrl: 'https://openfontlicense.org',
    sourceUrl: 'https://github.com/itfoundry/Poppins',
  },
] as const;

export function Licences(): ReactElement {
  const {t} = useTranslation();
  const {externalLinks} = useServices();

  function openPage(url: string): void {
    externalLinks
      .openUrl(url)
      .catch(() => showToast('error', t('settings.licences.openFailed')));
  }

  return (
    <>
      {CREDITS.map(({id, licenceUrl, sourceUrl}) => (
        <View key={id} style={styles.credit}>
          <AppText role="heading" variant="label">
            {t(`settings.licences.${id}.name`)}
          </AppText>
          <AppText tone="textMuted">
            {t(`settings.licences.${id}.notice`)}
          </AppText>
          <View style={styles.links}>
            <Button
              variant="secondary"
              isCompact
              label={t('settings.licences.readLicence')}
              onPress={() => openPage(licenceUrl)}
            />
            <Button
              variant="secondary"
              isCompact
              label={t('settings.licences.viewSource')}
              onPress={() => openPage(sourceUrl)}
            />
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  credit: {gap: 6, paddingBottom: SPACING.sm},
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
