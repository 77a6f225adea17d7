import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {RADIUS, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';

interface StageCaptionsProps {
  currentName: string;
  nextName: string | undefined;
}

export function StageCaptions({
  currentName,
  nextName,
}: StageCaptionsProps): ReactElement {
  const {t} = useTranslation();
  const captions =
    nextName === undefined
      ? [currentName]
      : [currentName, t('timeline.stage.next', {name: nextName})];
  return (
    <View style={styles.row}>
      {captions.map((caption, index) => (
        <View key={index} style={styles.pill}>
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  pill: {
    maxWidth: '49%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
