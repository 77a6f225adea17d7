import type {Move} from '../move/types';
import type {ReferenceType} from '../progress/practice';
import type {Routine} from '../routine/types';
import type {MoveSet} from '../set/types';
import type {Workbook} from '../workbook/types';

export const PACKAGE_VERSION = 1;
export const PACKAGE_EXTENSION = 'eightbook';
export const PACKAGE_MIME_TYPE = 'application/vnd.eightbook+zip';
export const MANIFEST_NAME = 'manifest.json';

export const MAX_PACKAGE_BYTES = 8 * 1024 ** 3;
export const MAX_ENTRY_COUNT = 5000;
export const MAX_MANIFEST_BYTES = 20 * 1024 ** 2;
/** Pictures are read into memory whole. */
export const MAX_PICTURE_BYTES = 20 * 1024 ** 2;

export interface PackageItems {
  moves: Move[];
  sets: MoveSet[];
  routines: Routine[];
  workbooks: Workbook[];
}

export interface PackageContent {
  type: ReferenceType;
  items: PackageItems;
}

/** Each media path in `items` is the name of a file beside the manifest. */
export interface Manifest extends PackageContent {
  version: number;
  exportedAt: string;
}

/** The move, set or routine that was shared. The other items are what it uses. */
export function getMainItem({
  type,
  items,
}: PackageContent): Move | MoveSet | Routine {
  return items[`${type}s`][0];
}
