import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, Sheet} from '../../components';
import {PrivacyStatement} from '../../widgets/PrivacyStatement';

export function LegalNotice({
  onOpenTerms,
}: {
  onOpenTerms(): void;
}): ReactElement {
  const {t} = useTranslation();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  return (
    <View>
      <AppText variant="caption" tone="textMuted" align="center">
        {t('paywall.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="plain"
          isCompact
          label={t('paywall.terms')}
          onPress={onOpenTerms}
        />
        <Button
          variant="plain"
          isCompact
          label={t('paywall.privacy')}
          onPress={() => setIsPrivacyOpen(true)}
        />
      </View>
      <Sheet
        title={t('paywall.privacy')}
        isOpen={isPrivacyOpen}
        onClose={() => setIsPrivacyOpen(false)}>
        <PrivacyStatement />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
