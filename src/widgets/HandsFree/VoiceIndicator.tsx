import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText, Icon} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../utils/sizes';
import type {HandsFreeProps} from './useHandsFree';

interface VoiceIndicatorProps extends HandsFreeProps {
  style?: StyleProp<ViewStyle>;
}

/** Not a live region: the microphone would hear a screen reader repeat the command. */
export function VoiceIndicator({
  handsFree,
  style,
}: VoiceIndicatorProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isListening, recentCommand} = handsFree.voice;
  if (!isListening) {
    return null;
  }
  const tone = recentCommand ? 'onAccent' : 'text';
  return (
    <View style={[styles.pill, recentCommand && styles.highlighted, style]}>
      <Icon name="microphone" size={18} tone={tone} />
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
        {t(
          recentCommand
            ? `handsFree.commands.${recentCommand}`
            : 'handsFree.listening',
        )}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
  highlighted: {backgroundColor: palette.accent},
}));
