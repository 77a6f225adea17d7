import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import type {CountSection} from '../count/types';
import {parseLinkUrl, readLink} from '../link/readLink';
import {normalizeName} from '../move/moveName';
import {normalizeTag} from '../move/tags';
import type {Move} from '../move/types';
import type {Routine} from '../routine/types';
import {validateTimeline} from '../routine/validateTimeline';
import {cleanWorkbookHtml} from '../workbook/cleanWorkbookHtml';
import {fitsWorkbookLimit} from '../workbook/notes/markup';
import type {Workbook} from '../workbook/types';
import {PACKAGE_VERSION, type Manifest, type PackageItems} from './format';
import {manifestSchema} from './manifestSchema';
import {assertValid, PackageError} from './packageError';

function assertValidSections(sections: CountSection[]): void {
  const violation =
    sections.length > 0 &&
    validateTimeline({sections, musicDurationMs: 0, clips: [], cues: []});
  assertValid(!violation, `sections break the rule ${violation}`);
  for (const {firstCount = 1, silentCounts = [], beatsPerCount} of sections) {
    assertValid(
      Math.max(firstCount, ...silentCounts) <= beatsPerCount,
      `firstCount or silentCounts exceeds beatsPerCount ${beatsPerCount}`,
    );
  }
}

function assertValidRoutine(routine: Routine): void {
  const {sections, countNotes, musicDurationMs} = routine;
  const violation = validateTimeline(routine);
  assertValid(!violation, `the timeline breaks the rule ${violation}`);
  assertValidSections(sections);
  assertValid(
    sections.every(section => section.startMs < musicDurationMs) &&
      countNotes.every(note => note.atMs < musicDurationMs),
    `a section or count note is after musicDurationMs ${musicDurationMs}`,
  );
}

function assertItemsMatchType({type, items}: Manifest): void {
  assertValid(
    items[`${type}s`].length === 1 &&
      items.sets.length + items.routines.length === (type === 'move' ? 0 : 1),
    `items must hold exactly one ${type}, and only the moves that it uses`,
  );
}

function assertValidReferences(items: PackageItems): void {
  const {moves, sets, routines, workbooks} = items;
  const moveUses = [
    ...sets.flatMap(set => set.items),
    ...routines.flatMap(routine => routine.clips),
  ];
  const records = [
    ...moves,
    ...sets,
    ...routines,
    ...moveUses,
    ...routines.flatMap(routine => [...routine.cues, ...routine.countNotes]),
  ];
  assertValid(
    uniqBy(records, 'id').length === records.length,
    'ids must be unique',
  );
  const moveIds = new Set(moves.map(move => move.id));
  assertValid(
    moveUses.every(({moveId}) => moveIds.has(moveId)),
    'a moveId is not in items.moves',
  );
  assertValid(
    workbooks.every((workbook, index) => workbook.id === routines[index]?.id),
    'a workbook id is not the id of the routine',
  );
}

/** `readLink` alone would drop final punctuation that belongs to the URL. */
function parseStoredLink(linkUrl = ''): string | undefined {
  return readLink(linkUrl) ? parseLinkUrl(linkUrl)?.url : undefined;
}

function parseMove(move: Move): Move {
  const {videoPath, durationMs, inMs, outMs = durationMs ?? Infinity} = move;
  const linkUrl = parseStoredLink(move.linkUrl);
  assertValid(
    move.sourceType === 'link'
      ? linkUrl && !videoPath
      : videoPath && durationMs && !move.linkUrl && !move.isPageLink,
    `the source fields do not match sourceType "${move.sourceType}"`,
  );
  assertValid(
    inMs < outMs && outMs <= (durationMs ?? Infinity),
    `the trim ${inMs}-${outMs} is empty or exceeds durationMs ${durationMs}`,
  );
  assertValidSections(move.sections);
  return {...move, linkUrl, tags: compact(move.tags.map(normalizeTag))};
}

function parseWorkbook(workbook: Workbook): Workbook {
  const html = cleanWorkbookHtml(workbook.html);
  assertValid(
    fitsWorkbookLimit(html),
    'the cleaned html exceeds MAX_WORKBOOK_LENGTH',
  );
  return {...workbook, html};
}

function normalizeItemName<Item extends {name: string}>(item: Item): Item {
  return {...item, name: normalizeName(item.name)};
}

function validateManifest(value: {version?: unknown} | null): Manifest {
  const version = value?.version;
  if (typeof version === 'number' && version > PACKAGE_VERSION) {
    throw new PackageError('newerVersion', `version is ${version}`);
  }
  // A strict validation converts no types, but it also strips no fields.
  manifestSchema.validateSync(value, {strict: true});
  const manifest = manifestSchema.cast(value, {stripUnknown: true});
  const {moves, sets, routines, workbooks} = manifest.items;
  assertItemsMatchType(manifest);
  assertValidReferences(manifest.items);
  routines.forEach(assertValidRoutine);
  return {
    ...manifest,
    items: {
      moves: moves.map(parseMove).map(normalizeItemName),
      sets: sets.map(normalizeItemName),
      routines: routines.map(normalizeItemName),
      workbooks: workbooks.map(parseWorkbook),
    },
  };
}

/** Validates every record and drops unknown fields. Throws only `PackageError`. */
export function parseManifest(json: string): Manifest {
  try {
    // `trim` also removes a byte order mark.
    return validateManifest(JSON.parse(json.trim()));
  } catch (error) {
    throw error instanceof PackageError
      ? error
      : new PackageError('invalid', String(error));
  }
}
