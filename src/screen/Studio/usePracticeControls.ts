import {useEffect, useMemo, useState} from 'react';
import {updateSettings} from '../../core/slices/settings.slice';
import type {CountSection, Subdivision} from '../../domain/count/types';
import {planCountIn} from '../../domain/practice/countIn';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useClick} from '../../widgets/Click';
import {usePlayback, type Playback, type TimeRange} from '../../widgets/Player';
import type {Reference} from './useReference';
import {useSetPlayback} from './useSetPlayback';
import {advanceQueue, type SetQueue} from './useSetQueue';
import {useSpeed, type SpeedControls} from './useSpeed';
import {useStepping, type SteppingControls} from './useStepping';

interface StartingPoint {
  positionMs?: number;
  loop?: TimeRange;
}

export interface PracticeControls extends SpeedControls, SteppingControls {
  playback: Playback;
  savedSections: CountSection[];
  /** `savedSections` with the subdivision override applied. */
  sections: CountSection[];
  subdivisionOverride: Subdivision | null;
  setSubdivisionOverride(subdivision: Subdivision | null): void;
  isClickEnabled: boolean;
  toggleClick(): void;
  isCountInEnabled: boolean;
  toggleCountIn(): void;
  /** The routine's move track that is displayed. */
  track: number;
  setTrack(track: number): void;
  openCountEditor(): void;
}

export interface ControlsProps {
  controls: PracticeControls;
}

/** Everything that the dancer can do to the reference in the Studio. */
export function usePracticeControls(
  reference: Reference,
  queue: SetQueue | null,
  {positionMs, loop}: StartingPoint,
): PracticeControls {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {clickEnabled, countInEnabled} = useAppSelector(
    state => state.settings,
  );
  const [subdivisionOverride, setSubdivisionOverride] =
    useState<Subdivision | null>(null);
  const [track, setTrack] = useState(0);
  const sections = useMemo(
    () =>
      reference.sections.map(section => ({
        ...section,
        subdivision: subdivisionOverride ?? section.subdivision,
      })),
    [reference.sections, subdivisionOverride],
  );

  const playback: Playback = usePlayback({
    source: reference.source,
    range: reference.range,
    initialPositionMs: positionMs,
    getCountIn: startMs =>
      countInEnabled ? planCountIn(sections, startMs) : null,
    onLap: () => speed.advanceScalingLap(),
    onEnd: () => queue && advanceQueue(queue),
  });
  useSetPlayback(queue, playback);
  const speed = useSpeed(playback, queue?.startRate);
  const stepping = useStepping(playback, sections);
  useClick(playback, sections, clickEnabled);

  const {setLoop} = playback;
  useEffect(() => setLoop(loop ?? null), [loop, setLoop]);

  return {
    ...speed,
    ...stepping,
    playback,
    savedSections: reference.sections,
    sections,
    subdivisionOverride,
    setSubdivisionOverride,
    isClickEnabled: clickEnabled,
    toggleClick: () => dispatch(updateSettings({clickEnabled: !clickEnabled})),
    isCountInEnabled: countInEnabled,
    toggleCountIn: () =>
      dispatch(updateSettings({countInEnabled: !countInEnabled})),
    track,
    setTrack,
    openCountEditor() {
      // Edited counts would leave the loop's ends off the beat.
      setLoop(null);
      navigation.navigate('CountEditor', {
        ownerType: reference.type,
        ownerId: reference.id,
        positionMs: Math.floor(playback.clock.getPositionMs()),
      });
    },
  };
}
