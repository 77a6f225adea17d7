import escape from 'lodash/escape';

/** The 1 MB limit, in UTF-8 bytes of HTML. */
export const MAX_WORKBOOK_LENGTH = 1024 * 1024;

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function fitsWorkbookLimit(html: string): boolean {
  return getByteLength(html) <= MAX_WORKBOOK_LENGTH;
}

export type ChipType = 'count' | 'move';

export interface ChipReference {
  type: ChipType;
  /** The id of a count note or of a move. */
  id: string;
}

export interface Chip extends ChipReference {
  label: string;
}

export function isChipReference(chip: {
  type?: string;
  id?: string;
}): chip is ChipReference {
  return (
    (chip.type === 'count' || chip.type === 'move') &&
    /^[\w-]{1,64}$/.test(chip.id ?? '')
  );
}

/** Accepts only a bare image file name, so it cannot address another file. */
export function isPictureName(name = ''): boolean {
  return /^\w[\w-]{0,63}\.(jpe?g|png)$/.test(name);
}

export function formatChipHtml({type, id, label}: Chip): string {
  return `<span data-type="${type}" data-id="${escape(id)}">${escape(label)}</span>`;
}

export function formatPictureHtml(name: string, alt = ''): string {
  return `<img data-media="${escape(name)}" alt="${escape(alt)}">`;
}

export function formatPictureDataUri(name: string, base64: string): string {
  return `data:image/${name.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
}
