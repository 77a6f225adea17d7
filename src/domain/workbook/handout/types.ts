import type {PageSetup} from '../../document/types';
import type {Move} from '../../move/types';
import type {Routine} from '../../routine/types';

/** In printing order. */
export const HANDOUT_PARTS = [
  'sections',
  'countSheet',
  'notes',
  'moves',
] as const;
export type HandoutPart = (typeof HANDOUT_PARTS)[number];

export interface HandoutOptions extends PageSetup {
  parts: readonly HandoutPart[];
  /** Prints the count sheet with empty cells, and neither notes nor moves. */
  isBlank: boolean;
}

export interface HandoutContent {
  routine: Routine;
  /** The library's moves by id. */
  moves: Readonly<Record<string, Move>>;
  workbookHtml: string;
  /** Data URIs by the picture's file name. */
  pictureUris: ReadonlyMap<string, string>;
  /** Data URIs by `Move.coverPath`. */
  coverUris: ReadonlyMap<string, string>;
  printedAt: Date;
}
