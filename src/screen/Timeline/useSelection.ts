import {useMemo, useState} from 'react';
import {
  getClipItem,
  getCueItem,
  type LaneItem,
} from '../../domain/routine/laneItems';
import type {Cue, Routine, TimelineClip} from '../../domain/routine/types';

export interface Selection {
  clip: TimelineClip | undefined;
  cue: Cue | undefined;
  item: LaneItem | undefined;
  /** Plays in the preview and receives new clips. It follows the selected clip. */
  activeTrack: number;
  selectItem(itemId: string): void;
  /** Also clears the selected item. */
  selectTrack(track: number): void;
}

export function useSelection({clips, cues, trackNames}: Routine): Selection {
  const trackCount = trackNames.length;
  const [selectedId, setSelectedId] = useState<string>();
  const [track, setTrack] = useState(0);
  const clip = clips.find(({id}) => id === selectedId);
  const cue = cues.find(({id}) => id === selectedId);
  if (clip && clip.track !== track) {
    setTrack(clip.track);
  }

  const item = useMemo(
    () => (clip ? getClipItem(clip) : cue && getCueItem(cue, trackCount)),
    [clip, cue, trackCount],
  );

  function selectTrack(nextTrack: number): void {
    setSelectedId(undefined);
    setTrack(nextTrack);
  }

  return {
    clip,
    cue,
    item,
    activeTrack: Math.min(track, trackCount - 1),
    selectItem: setSelectedId,
    selectTrack,
  };
}
