import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {StageTheme} from '../../components';
import {findPreload, listScenes} from '../../domain/routine/scenes';
import type {Routine} from '../../domain/routine/types';
import {findStartedIndex} from '../../domain/workbook/sheet/findStartedIndex';
import {useAppSelector} from '../../hooks/useStore';
import {FIXED_COLORS} from '../../utils/themes';
import {useClockValue, type Playback} from '../Player';
import {SceneView} from './SceneView';
import {StageCaptions} from './StageCaptions';
import {StageCard} from './StageCard';
import {useIsClockRunning} from './useIsClockRunning';

/** Scenes switch early by the time that a render and a player's start take. */
const SWITCH_LEAD_MS = 80;
const MIN_CAPTIONED_SIZE = {width: 180, height: 96};

interface RoutineStageProps {
  routine: Routine;
  playback: Playback;
  track?: number;
  style?: StyleProp<ViewStyle>;
  /** Applies to the picture alone, so that a mirror leaves names readable. */
  pictureStyle?: StyleProp<ViewStyle>;
}

/** Plays one track's clips, muted, against the clock. It does not play the music. */
export function RoutineStage({
  routine: {clips, sections, musicDurationMs},
  playback,
  track = 0,
  style,
  pictureStyle,
}: RoutineStageProps): ReactElement {
  const {t} = useTranslation();
  const {clock, loop, rate} = playback;
  const [isCompact, setIsCompact] = useState(false);
  const moves = useAppSelector(state => state.moves);
  const scenes = useMemo(
    () => listScenes({clips, sections}, moves, track),
    [clips, sections, moves, track],
  );
  const boundariesMs = useMemo(
    () => scenes.flatMap(scene => [scene.startMs, scene.endMs]),
    [scenes],
  );
  const isClockRunning = useIsClockRunning(playback);

  const leadMs = isClockRunning ? SWITCH_LEAD_MS * rate : 0;
  const lastPositionMs = (loop?.endMs ?? musicDurationMs) - 1;
  const boundaryIndex = useClockValue(clock, positionMs => {
    'worklet';
    return findStartedIndex(
      boundariesMs,
      Math.min(positionMs + leadMs, lastPositionMs),
    );
  });
  // Even boundaries start a scene, and odd ones start a gap.
  const currentScene =
    boundaryIndex % 2 === 0 ? scenes[boundaryIndex / 2] : undefined;
  const nextIndex = Math.floor(boundaryIndex / 2) + 1;
  const nextName = scenes
    .slice(nextIndex)
    .find(scene => scene.clipId !== currentScene?.clipId)?.move.name;

  // A stable order, because moving a native player within its parent detaches its surface.
  const players = sortBy(
    compact([
      currentScene && {scene: currentScene, entryMs: undefined},
      findPreload(scenes, nextIndex, currentScene, loop),
    ]),
    player => player.scene.playerKey,
  );

  function getGapTitle(): string {
    if (nextName !== undefined) {
      return t('timeline.stage.next', {name: nextName});
    }
    return t(
      scenes.length === 0
        ? 'timeline.stage.noMoves'
        : 'timeline.stage.noMoreMoves',
    );
  }

  return (
    <StageTheme>
      <View
        testID="routine-stage"
        onLayout={({nativeEvent: {layout}}) =>
          setIsCompact(
            layout.width < MIN_CAPTIONED_SIZE.width ||
              layout.height < MIN_CAPTIONED_SIZE.height,
          )
        }
        style={[styles.stage, style]}>
        {players.map(({scene, entryMs}) => (
          <View
            key={scene.playerKey}
            testID={scene === currentScene ? 'current-clip' : 'preloaded-clip'}
            aria-hidden={scene !== currentScene}
            collapsable={false}
            style={[
              StyleSheet.absoluteFill,
              scene !== currentScene && styles.hidden,
            ]}>
            <SceneView
              scene={scene}
              playback={playback}
              isClockRunning={isClockRunning}
              entryMs={entryMs}
              isCompact={isCompact}
              pictureStyle={pictureStyle}
            />
          </View>
        ))}
        {!currentScene && (
          <StageCard
            icon="human-female-dance"
            title={getGapTitle()}
            isCompact={isCompact}
          />
        )}
        {currentScene && !isCompact && (
          <StageCaptions
            currentName={currentScene.move.name}
            nextName={nextName}
          />
        )}
      </View>
    </StageTheme>
  );
}

const styles = StyleSheet.create({
  stage: {overflow: 'hidden', backgroundColor: FIXED_COLORS.video},
  hidden: {opacity: 0},
});
