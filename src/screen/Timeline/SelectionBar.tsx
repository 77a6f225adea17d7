import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components';
import {getCueText} from '../../domain/routine/labels';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';
import {ClipTools} from './ClipTools';
import {CueTools} from './CueTools';
import {describeTiming} from './describeTiming';
import type {ToolsProps} from './ToolRow';

/** Has one height with and without a selection, so that the lanes never shift. */
export function SelectionBar(props: ToolsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {clip, cue, item} = props.selection;
  const moveName = useAppSelector(
    state => clip && state.moves[clip.moveId]?.name,
  );

  if (!item) {
    return (
      <View style={styles.bar}>
        <AppText
          variant="caption"
          tone="textMuted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.hint}>
          {t('timeline.hints.select')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <View accessible role="status" aria-live="polite" style={styles.summary}>
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}>
          {cue ? getCueText(cue, t) : moveName}
        </AppText>
        <AppText
          variant="caption"
          tone="accent"
          maxFontSizeMultiplier={1.2}
          style={styles.timing}>
          {describeTiming(props.routine, item, t)}
        </AppText>
      </View>
      {clip && <ClipTools {...props} clip={clip} />}
      {cue && <CueTools {...props} cue={cue} />}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    height: 70,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  hint: {paddingHorizontal: SPACING.xl},
  summary: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  name: {flexShrink: 1},
  timing: {flexShrink: 0},
}));
