import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Touchable, type IconName} from '../../../components';
import {getTrackName} from '../../../domain/routine/labels';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {usePalette} from '../../../hooks/usePalette';
import {CanvasText} from './CanvasText';
import {
  GUTTER_WIDTH,
  LANE_HEIGHT,
  MUSIC_ROW_HEIGHT,
  SECTION_ROW_HEIGHT,
} from './layout';

interface RowLabelProps {
  icon: IconName;
  label: string;
  color?: string;
}

function RowLabel({icon, label, color}: RowLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Icon name={icon} size={16} tone="textMuted" color={color} />
      <CanvasText
        tone="textMuted"
        align="center"
        numberOfLines={2}
        style={styles.label}>
        {label}
      </CanvasText>
    </>
  );
}

interface GutterProps {
  trackNames: readonly string[];
  activeTrack: number;
  onPressMusic(): void;
  onPressTrack(track: number): void;
}

export const Gutter = memo(function GutterView({
  trackNames,
  activeTrack,
  onPressMusic,
  onPressTrack,
}: GutterProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.gutter}>
      <View style={[styles.cell, styles.sectionCell]}>
        <RowLabel icon="metronome" label={t('timeline.rows.sections')} />
      </View>
      <Touchable onPress={onPressMusic} style={[styles.cell, styles.musicCell]}>
        <RowLabel icon="music-note" label={t('timeline.rows.music')} />
      </Touchable>
      {trackNames.map((_name, track) => {
        const name = getTrackName(trackNames, track, t);
        const isActive = track === activeTrack;
        return (
          <Touchable
            key={track}
            aria-label={t('timeline.trackOptions', {name})}
            onPress={() => onPressTrack(track)}
            style={[styles.cell, isActive && styles.activeCell]}>
            <RowLabel
              icon={isActive ? 'eye' : 'circle-medium'}
              label={name}
              color={palette.chart[track]}
            />
          </Touchable>
        );
      })}
      <View style={styles.cell}>
        <RowLabel icon="flash" label={t('timeline.rows.cues')} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  gutter: {width: GUTTER_WIDTH, backgroundColor: palette.surface},
  cell: {
    height: LANE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderColor: palette.page,
  },
  sectionCell: {height: SECTION_ROW_HEIGHT},
  musicCell: {height: MUSIC_ROW_HEIGHT},
  activeCell: {backgroundColor: palette.surfaceMuted},
  label: {maxWidth: '100%', fontSize: 10, lineHeight: 13},
}));
