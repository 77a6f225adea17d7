import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components';
import {updateMoveDraft} from '../../core/move';
import {refreshAutomaticCover} from '../../core/move/draftCover';
import {
  getTrimEndMs,
  markTrimEdge,
  type Trim,
  type TrimEdge,
} from '../../domain/move/trim';
import type {MoveDraft} from '../../domain/move/types';
import {useAppDispatch} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';
import {PlayButton, type Playback} from '../../widgets/Player';
import {TrimBar} from './TrimBar';

interface VideoTrimmerProps {
  draft: MoveDraft;
  videoPath: string;
  /** Spans the whole file, so that the dancer can look outside the trim. */
  playback: Playback;
}

export function VideoTrimmer({
  draft,
  videoPath,
  playback,
}: VideoTrimmerProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clock, setLoop} = playback;
  const startMs = draft.inMs;
  const endMs = getTrimEndMs(draft);

  useEffect(() => setLoop({startMs, endMs}), [endMs, setLoop, startMs]);

  function applyTrim(trim: Trim): void {
    dispatch(updateMoveDraft(draft.id, trim));
    dispatch(refreshAutomaticCover(draft.id));
  }

  function renderMarkButton(edge: TrimEdge): ReactElement {
    return (
      <Button
        isCompact
        variant="secondary"
        label={t(`moveEditor.trim.mark.${edge}`)}
        onPress={() =>
          applyTrim(markTrimEdge(draft, edge, clock.getPositionMs()))
        }
        style={styles.markButton}
      />
    );
  }

  return (
    <View style={styles.trimmer}>
      <TrimBar
        draft={draft}
        videoPath={videoPath}
        playback={playback}
        onChange={applyTrim}
      />
      <View style={styles.buttons}>
        {renderMarkButton('in')}
        <PlayButton playback={playback} />
        {renderMarkButton('out')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  trimmer: {gap: 6, paddingVertical: SPACING.md},
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  markButton: {flex: 1},
});
