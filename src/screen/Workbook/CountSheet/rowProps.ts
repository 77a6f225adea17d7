import type {CountNote} from '../../../domain/routine/types';
import type {
  SheetPosition,
  SheetRow,
} from '../../../domain/workbook/sheet/grid';
import type {PositionedNote} from '../../../domain/workbook/sheet/notes';
import type {
  ClipSpan,
  PositionedCue,
} from '../../../domain/workbook/sheet/timelineItems';
import type {Clock} from '../../../widgets/Player';

/** One memoized object, so that a row renders only when its content changes. */
export interface RowActions {
  editPosition(position: SheetPosition): void;
  editNote(note: CountNote): void;
  playFrom(atMs: number): void;
  setLoopedRow(row: SheetRow | null): void;
  openMenu(row: SheetRow): void;
}

export interface RowProps {
  row: SheetRow;
  notes: PositionedNote[] | undefined;
  cues: PositionedCue[] | undefined;
  clips: ClipSpan[] | undefined;
  trackNames: readonly string[];
  /** The position being edited, when it is in this row. */
  selection: SheetPosition | null;
  isLooped: boolean;
  maxCountsPerLine: number;
  clock: Clock;
  actions: RowActions;
}
