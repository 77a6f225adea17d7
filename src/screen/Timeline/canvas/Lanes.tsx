import {useCallback, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {TimeRange} from '../../../domain/clock/types';
import {getSectionEndMs} from '../../../domain/count/eights';
import {getTrackName} from '../../../domain/routine/labels';
import {
  getClipItem,
  getCueItem,
  type LaneItem,
} from '../../../domain/routine/laneItems';
import type {Routine} from '../../../domain/routine/types';
import {doSpansOverlap} from '../../../domain/routine/validateTimeline';
import {getBlockDetail, type BlockPlacement} from './Block';
import {DragReadout} from './DragReadout';
import {ClipBlock, CueBlock, SectionBlock} from './ItemBlocks';
import {LaneBackgrounds} from './LaneBackgrounds';
import {MusicRow} from './MusicRow';
import {SelectionFrame} from './SelectionFrame';
import {TimeLayer} from './TimeLayer';
import {useItemDrag} from './useItemDrag';
import type {RenderWindow, TimeAxis} from './useRenderWindow';
import {useScrollGesture} from './useScrollGesture';
import type {Viewport} from './useViewport';

export interface LanesProps {
  routine: Routine;
  viewport: Viewport;
  axis: TimeAxis;
  renderWindow: RenderWindow;
  selectedItem: LaneItem | undefined;
  onSelectItem(itemId: string): void;
  onDropItem(item: LaneItem): void;
  onPressLane(lane: number): void;
  onPressSection(startMs: number): void;
}

export function Lanes({
  routine,
  viewport,
  axis,
  renderWindow,
  selectedItem,
  onSelectItem,
  onDropItem,
  onPressLane,
  onPressSection,
}: LanesProps): ReactElement {
  const {t} = useTranslation();
  const {sections, trackNames, musicPath, musicDurationMs} = routine;
  const cueLane = trackNames.length;
  const timing = useMemo(
    () => ({sections, musicDurationMs}),
    [sections, musicDurationMs],
  );

  const {clips, cues, mountedItems} = useMemo(() => {
    const nearbyClips = routine.clips.filter(clip =>
      doSpansOverlap(clip, renderWindow),
    );
    const nearbyCues = routine.cues.filter(cue =>
      doSpansOverlap(getCueItem(cue, cueLane), renderWindow),
    );
    return {
      // Sorted for the order in which a screen reader visits them.
      clips: nearbyClips.sort(
        (a, b) => a.track - b.track || a.startMs - b.startMs,
      ),
      cues: nearbyCues.sort((a, b) => a.atMs - b.atMs),
      mountedItems: [
        ...nearbyClips.map(getClipItem),
        ...nearbyCues.map(cue => getCueItem(cue, cueLane)),
      ],
    };
  }, [routine.clips, routine.cues, cueLane, renderWindow]);

  const scrollGesture = useScrollGesture(viewport, musicDurationMs);
  const {selectionGesture, longPressGesture, preview} = useItemDrag({
    routine,
    viewport,
    axis,
    mountedItems,
    selectedItem,
    onSelect: onSelectItem,
    onDrop: onDropItem,
  });
  const gesture = useMemo(
    () =>
      Gesture.Race(
        longPressGesture,
        Gesture.Exclusive(selectionGesture, scrollGesture),
      ),
    [longPressGesture, scrollGesture, selectionGesture],
  );

  const {claimPress} = viewport;
  const pressItem = useCallback(
    (itemId: string) => claimPress() && onSelectItem(itemId),
    [claimPress, onSelectItem],
  );
  const pressLane = useCallback(
    (lane: number) => claimPress() && onPressLane(lane),
    [claimPress, onPressLane],
  );
  const pressSection = useCallback(
    (startMs: number) => claimPress() && onPressSection(startMs),
    [claimPress, onPressSection],
  );

  function getPlacement({startMs, endMs}: TimeRange): BlockPlacement {
    return {
      mountedStartMs: Math.max(startMs, renderWindow.startMs),
      mountedEndMs: Math.min(endMs, renderWindow.endMs),
      detail: getBlockDetail({startMs, endMs}, renderWindow.zoomLevel),
      axis,
    };
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.lanes}>
        <LaneBackgrounds routine={routine} onPressLane={pressLane} />
        <TimeLayer axis={axis}>
          {sections.map((section, index) => {
            const endMs = getSectionEndMs(sections, index, musicDurationMs);
            const span = {startMs: section.startMs, endMs};
            return endMs > section.startMs &&
              doSpansOverlap(span, renderWindow) ? (
              <SectionBlock
                key={section.startMs}
                {...getPlacement(span)}
                section={section}
                endMs={endMs}
                onPress={pressSection}
              />
            ) : null;
          })}
          {musicPath !== undefined && (
            <MusicRow
              musicPath={musicPath}
              durationMs={musicDurationMs}
              renderWindow={renderWindow}
              zoom={axis.zoom}
            />
          )}
          {clips.map(clip => (
            <ClipBlock
              key={clip.id}
              {...getPlacement(clip)}
              clip={clip}
              trackName={getTrackName(trackNames, clip.track, t)}
              timing={timing}
              onPress={pressItem}
            />
          ))}
          {cues.map(cue => (
            <CueBlock
              key={cue.id}
              {...getPlacement(getCueItem(cue, cueLane))}
              cue={cue}
              lane={cueLane}
              timing={timing}
              onPress={pressItem}
            />
          ))}
        </TimeLayer>
        {selectedItem && (
          <SelectionFrame
            axis={axis}
            selectedItem={selectedItem}
            preview={preview}
            mountedItems={mountedItems}
          />
        )}
        <DragReadout timing={timing} preview={preview} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lanes: {flex: 1, overflow: 'hidden'},
});
