import {
  listCounts,
  type SheetGrid,
  type SheetPosition,
  type SheetRow,
  type SheetStep,
} from './grid';

export type Direction = 1 | -1;

function listCountsInDirection(
  row: SheetRow,
  direction: Direction,
): SheetStep[] {
  return direction === 1 ? listCounts(row) : listCounts(row).reverse();
}

/**
 * The neighbouring whole count, or from the note of a whole eight, that of the
 * neighbouring row. Null at either end of the sheet.
 */
export function findAdjacentPosition(
  grid: SheetGrid,
  {row, step}: SheetPosition,
  direction: Direction,
): SheetPosition | null {
  const adjacentCount =
    step &&
    listCountsInDirection(row, direction).find(
      count => Math.sign(count.index - step.index) === direction,
    );
  if (adjacentCount) {
    return {row, step: adjacentCount};
  }
  const adjacentRow: SheetRow | undefined = grid.rows[row.index + direction];
  if (!adjacentRow) {
    return null;
  }
  const isWholeEight = row.eight !== null && step === null;
  const [firstCount = null] = listCountsInDirection(adjacentRow, direction);
  return {row: adjacentRow, step: isWholeEight ? null : firstCount};
}
