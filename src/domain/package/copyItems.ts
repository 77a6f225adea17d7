import memoize from 'lodash/memoize';
import {createUniqueName, normalizeName} from '../move/moveName';
import {listLibraryTags, mergeTags} from '../move/tags';
import {listPictureNames, remapReferences} from '../workbook/notes/references';
import type {Library} from './collectItems';
import type {PackageItems} from './format';
import {listChips} from './references';

function renewIds(items: PackageItems, createId: () => string): PackageItems {
  const getNewId = memoize((_id: string) => createId());
  const renewId = <Item extends {id: string}>(item: Item): Item => ({
    ...item,
    id: getNewId(item.id),
  });
  const renewMoveUse = <Item extends {id: string; moveId: string}>(
    item: Item,
  ): Item => ({...renewId(item), moveId: getNewId(item.moveId)});

  return {
    moves: items.moves.map(renewId),
    sets: items.sets.map(set => ({
      ...renewId(set),
      items: set.items.map(renewMoveUse),
    })),
    routines: items.routines.map(routine => ({
      ...renewId(routine),
      clips: routine.clips.map(renewMoveUse),
      cues: routine.cues.map(renewId),
      countNotes: routine.countNotes.map(renewId),
    })),
    workbooks: items.workbooks.map(workbook => ({
      ...renewId(workbook),
      // Includes chips without a target, so that none can match an existing id.
      html: remapReferences(
        workbook.html,
        new Map(listChips([workbook]).map(({id}) => [id, getNewId(id)])),
        new Map(listPictureNames(workbook.html).map(name => [name, name])),
      ),
    })),
  };
}

function resolveNameClashes<Item extends {name: string}>(
  items: readonly Item[],
  existingItems: Record<string, Item>,
): Item[] {
  const usedNames = new Set(
    Object.values(existingItems).map(item => normalizeName(item.name)),
  );
  return items.map(item => {
    const name = createUniqueName(item.name, usedNames);
    usedNames.add(name);
    return {...item, name};
  });
}

/** Copies that can join `library`: new ids, unused names, and its tag spellings. */
export function copyItems(
  items: PackageItems,
  library: Library,
  createId: () => string,
  importedAt: string,
): PackageItems {
  const {moves, sets, routines, workbooks} = renewIds(items, createId);
  const libraryTags = listLibraryTags(Object.values(library.moves));
  const timestamps = {createdAt: importedAt, updatedAt: importedAt};
  return {
    moves: resolveNameClashes(moves, library.moves).map(move => ({
      ...move,
      ...timestamps,
      tags: mergeTags([], move.tags, libraryTags),
    })),
    sets: resolveNameClashes(sets, library.sets).map(set => ({
      ...set,
      createdAt: importedAt,
    })),
    routines: resolveNameClashes(routines, library.routines).map(routine => ({
      ...routine,
      ...timestamps,
    })),
    workbooks: workbooks.map(workbook => ({
      ...workbook,
      updatedAt: importedAt,
    })),
  };
}
