import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DEFAULT_BEATS_PER_COUNT} from '../../../domain/count/types';
import type {Routine} from '../../../domain/routine/types';
import {findRow, getSheetGrid} from '../../../domain/workbook/sheet/grid';
import {
  groupNotesByRow,
  positionNote,
} from '../../../domain/workbook/sheet/notes';
import {
  groupClipsByRow,
  groupCuesByRow,
} from '../../../domain/workbook/sheet/timelineItems';
import {useAppSelector} from '../../../hooks/useStore';
import {MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING} from '../../../utils/sizes';
import type {Playback} from '../../../widgets/Player';
import {FollowingList} from './FollowingList';
import {NoteEditor} from './NoteEditor';
import {CARD_PADDING, RowCard} from './RowCard';
import {RowMenu} from './RowMenu';
import type {RowActions} from './rowProps';
import {SectionHeading} from './SectionHeading';
import {SheetHeader} from './SheetHeader';
import {useNoteEditor} from './useNoteEditor';

interface CountSheetProps {
  routine: Routine;
  playback: Playback;
}

/** Narrows the side margins where that keeps an eight on one line. */
function getRowLayout(windowWidth: number): {
  margin: number;
  maxCountsPerLine: number;
} {
  const availableWidth =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * CARD_PADDING;
  const remainingWidth =
    availableWidth - DEFAULT_BEATS_PER_COUNT * MIN_TOUCH_SIZE;
  const margin =
    remainingWidth < 0
      ? SPACING.md
      : Math.min(Math.floor(remainingWidth / 2), SPACING.md);
  return {
    margin,
    maxCountsPerLine: Math.floor(
      (availableWidth - 2 * margin) / MIN_TOUCH_SIZE,
    ),
  };
}

export function CountSheet({routine, playback}: CountSheetProps): ReactElement {
  const {clock, isPlaying, loop, play, seekTo, setLoop} = playback;
  const {margin, maxCountsPerLine} = getRowLayout(useWindowDimensions().width);
  const moves = useAppSelector(state => state.moves);
  const {
    openedNote,
    shouldFocus,
    openPosition,
    openNote,
    closeEditor,
    saveNote,
  } = useNoteEditor(routine.id);
  const [menu, setMenu] = useState({atMs: 0, isOpen: false});

  const grid = getSheetGrid(routine);
  const notesByRow = useMemo(
    () => groupNotesByRow(grid, routine.countNotes),
    [grid, routine.countNotes],
  );
  const cuesByRow = useMemo(
    () => groupCuesByRow(grid, routine.cues),
    [grid, routine.cues],
  );
  const clipsByRow = useMemo(
    () => groupClipsByRow(grid, routine.clips, moves),
    [grid, moves, routine.clips],
  );
  const selection = openedNote && positionNote(grid, openedNote);
  const menuRow = findRow(grid, menu.atMs);

  const actions = useMemo<RowActions>(
    () => ({
      editPosition(position) {
        openPosition(position);
        if (!isPlaying) {
          seekTo(position.step?.atMs ?? position.row.startMs);
        }
      },
      editNote(note) {
        openNote(note.id);
        seekTo(note.atMs);
      },
      playFrom(atMs) {
        seekTo(atMs);
        play();
      },
      setLoopedRow(row) {
        setLoop(row && {startMs: row.startMs, endMs: row.endMs});
        if (row) {
          play();
        }
      },
      openMenu(row) {
        closeEditor();
        setMenu({atMs: row.startMs, isOpen: true});
      },
    }),
    [closeEditor, isPlaying, openNote, openPosition, play, seekTo, setLoop],
  );

  return (
    <View style={styles.sheet}>
      <FollowingList
        grid={grid}
        clock={clock}
        isPlaying={isPlaying}
        editedRowIndex={selection?.row.index}
        contentContainerStyle={{paddingHorizontal: margin}}
        ListHeaderComponent={<SheetHeader routine={routine} />}
        renderItem={({item: row}) => (
          <>
            {row.startsSection && (
              <SectionHeading grid={grid} sectionIndex={row.sectionIndex} />
            )}
            <RowCard
              row={row}
              notes={notesByRow[row.index]}
              cues={cuesByRow[row.index]}
              clips={clipsByRow[row.index]}
              trackNames={routine.trackNames}
              selection={selection?.row === row ? selection : null}
              isLooped={
                loop?.startMs === row.startMs && loop.endMs <= row.endMs
              }
              maxCountsPerLine={maxCountsPerLine}
              clock={clock}
              actions={actions}
            />
          </>
        )}
      />
      {openedNote && (
        <NoteEditor
          grid={grid}
          note={openedNote}
          shouldFocus={shouldFocus}
          onChange={saveNote}
          onNavigate={actions.editPosition}
          onClose={closeEditor}
        />
      )}
      <RowMenu
        routine={routine}
        row={menuRow}
        notesByRow={notesByRow}
        isOpen={menu.isOpen}
        onClose={() => setMenu({...menu, isOpen: false})}
        onEditRowNote={() => actions.editPosition({row: menuRow, step: null})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
});
