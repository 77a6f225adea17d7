import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from '../../../components';
import {snapToCount} from '../../../domain/count/snapToCount';
import {createStylesHook} from '../../../hooks/createStylesHook';
import type {Playback} from '../../../widgets/Player';
import {Gutter} from './Gutter';
import {Lanes, type LanesProps} from './Lanes';
import {GUTTER_WIDTH, RULER_HEIGHT} from './layout';
import {PlayheadSlider} from './PlayheadSlider';
import {Ruler} from './Ruler';
import {TimeLayer} from './TimeLayer';
import {
  PLAYHEAD_FRACTION,
  useRenderWindow,
  useTimeAxis,
} from './useRenderWindow';
import {useRevealLane} from './useRevealLane';
import {usePinchGesture, useScrollGesture} from './useScrollGesture';

interface TimelineCanvasProps extends Omit<
  LanesProps,
  'axis' | 'renderWindow'
> {
  playback: Playback;
  activeTrack: number;
  style?: StyleProp<ViewStyle>;
  onAddTrack(): void;
  onPressMusic(): void;
  onPressTrack(track: number): void;
}

export function TimelineCanvas({
  playback,
  activeTrack,
  style,
  onAddTrack,
  onPressMusic,
  onPressTrack,
  ...lanesProps
}: TimelineCanvasProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {routine, viewport} = lanesProps;
  const {sections, musicDurationMs} = routine;
  const {seekTo} = playback;
  const [canvasWidth, setCanvasWidth] = useState(useWindowDimensions().width);
  const width = canvasWidth - GUTTER_WIDTH;
  const axis = useTimeAxis(viewport, width);
  const renderWindow = useRenderWindow(viewport, width);

  const laneScrollProps = useRevealLane(
    lanesProps.selectedItem?.lane ?? activeTrack,
  );

  const pinchGesture = usePinchGesture(viewport);
  const scrollGesture = useScrollGesture(viewport, musicDurationMs);
  const rulerGesture = useMemo(() => {
    const {scrollX, zoom} = axis;
    const seekGesture = Gesture.Tap().onEnd(({x}) => {
      const tappedMs = ((scrollX.get() + x) / zoom.get()) * 1000;
      scheduleOnRN(
        seekTo,
        clamp(snapToCount(sections, tappedMs), 0, musicDurationMs),
      );
    });
    return Gesture.Race(scrollGesture, seekGesture);
  }, [axis, musicDurationMs, scrollGesture, sections, seekTo]);

  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        collapsable={false}
        // A screen that is covered by another reports a width of 0.
        onLayout={({nativeEvent}) =>
          setCanvasWidth(nativeEvent.layout.width || canvasWidth)
        }
        style={style}>
        <View style={styles.rulerRow}>
          <View style={styles.corner}>
            <IconButton
              icon="playlist-plus"
              label={t('timeline.addTrack')}
              onPress={onAddTrack}
            />
          </View>
          <GestureDetector gesture={rulerGesture}>
            <View collapsable={false} style={styles.ruler}>
              <PlayheadSlider routine={routine} playback={playback}>
                <TimeLayer axis={axis}>
                  <Ruler
                    sections={sections}
                    durationMs={musicDurationMs}
                    renderWindow={renderWindow}
                  />
                </TimeLayer>
              </PlayheadSlider>
            </View>
          </GestureDetector>
        </View>
        <ScrollView {...laneScrollProps} bounces={false} persistentScrollbar>
          <View style={styles.row}>
            <Gutter
              trackNames={routine.trackNames}
              activeTrack={activeTrack}
              onPressMusic={onPressMusic}
              onPressTrack={onPressTrack}
            />
            <Lanes {...lanesProps} axis={axis} renderWindow={renderWindow} />
          </View>
        </ScrollView>
        <View
          style={[
            styles.playhead,
            {left: GUTTER_WIDTH + width * PLAYHEAD_FRACTION},
          ]}>
          <View style={styles.playheadCap} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(palette => ({
  rulerRow: {
    height: RULER_HEIGHT,
    flexDirection: 'row',
    backgroundColor: palette.surface,
  },
  corner: {width: GUTTER_WIDTH, alignItems: 'center'},
  ruler: {flex: 1, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
  playheadCap: {
    width: 12,
    height: 6,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: palette.accent,
  },
}));
