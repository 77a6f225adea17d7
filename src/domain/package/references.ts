import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type {ChipReference} from '../workbook/notes/markup';
import {
  listPictureNames,
  refreshChipLabels,
  remapReferences,
} from '../workbook/notes/references';
import type {Workbook} from '../workbook/types';
import type {PackageItems} from './format';

export function listChips(workbooks: readonly Workbook[]): ChipReference[] {
  const chips: ChipReference[] = [];
  for (const {html} of workbooks) {
    refreshChipLabels(html, chip => {
      chips.push(chip);
      return null;
    });
  }
  return chips;
}

export function listCovers({moves, sets}: PackageItems): string[] {
  return uniq(compact([...moves, ...sets].map(item => item.coverPath)));
}

export function listWorkbookPictures({workbooks}: PackageItems): string[] {
  return workbooks.flatMap(workbook => listPictureNames(workbook.html));
}

export function listPictures(items: PackageItems): string[] {
  return uniq([...listCovers(items), ...listWorkbookPictures(items)]);
}

export function listMedia(items: PackageItems): string[] {
  return uniq(
    compact([
      ...items.moves.map(move => move.videoPath),
      ...items.routines.map(routine => routine.musicPath),
      ...listPictures(items),
    ]),
  );
}

/** A path or picture name that its map lacks is removed from the record. */
export function remapMedia(
  {moves, sets, routines, workbooks}: PackageItems,
  newPaths: ReadonlyMap<string | undefined, string>,
  newPictureNames: ReadonlyMap<string, string>,
): PackageItems {
  return {
    moves: moves.map(move => ({
      ...move,
      videoPath: newPaths.get(move.videoPath),
      coverPath: newPaths.get(move.coverPath),
      coverSource: newPaths.has(move.coverPath) ? move.coverSource : undefined,
    })),
    sets: sets.map(set => ({...set, coverPath: newPaths.get(set.coverPath)})),
    routines: routines.map(routine => ({
      ...routine,
      musicPath: newPaths.get(routine.musicPath),
    })),
    workbooks: workbooks.map(workbook => ({
      ...workbook,
      html: remapReferences(workbook.html, new Map(), newPictureNames),
    })),
  };
}
