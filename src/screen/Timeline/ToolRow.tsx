import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  AppText,
  Icon,
  Touchable,
  type IconName,
  type Tone,
} from '../../components';
import type {Routine} from '../../domain/routine/types';
import {MIN_TOUCH_SIZE} from '../../utils/sizes';
import type {Playback} from '../../widgets/Player';
import type {EditRoutine} from './useRoutineEditor';
import type {Selection} from './useSelection';

/** What each group of tools acts on. */
export interface ToolsProps {
  routine: Routine;
  selection: Selection;
  playback: Playback;
  editRoutine: EditRoutine;
}

export interface Tool {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers. */
  description?: string;
  tone?: Tone;
  isLocked?: boolean;
  onPress(): void;
}

interface ToolRowProps {
  tools: Tool[];
  labelLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function ToolRow({
  tools,
  labelLineCount = 1,
  style,
}: ToolRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {tools.map(({icon, label, description, tone, isLocked, onPress}) => (
        <Touchable
          key={label}
          aria-label={description ?? label}
          onPress={onPress}
          style={styles.tool}>
          <View>
            <Icon name={icon} tone={tone} />
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="lock" size={12} tone="textMuted" />
              </View>
            )}
          </View>
          <AppText
            variant="caption"
            align="center"
            numberOfLines={labelLineCount}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
            style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  tool: {
    flex: 1,
    maxWidth: 110,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: 4,
  },
  lock: {position: 'absolute', top: 0, right: -10},
  label: {fontSize: 10.5, lineHeight: 14},
});
