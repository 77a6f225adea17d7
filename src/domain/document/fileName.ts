import trim from 'lodash/trim';

const FALLBACK_NAME = 'Eightbook';
/** Keeps the name under 255 bytes at three UTF-8 bytes per code unit. */
const MAX_NAME_LENGTH = 80;
/** Reserved by a file system or in URLs, or control and direction marks. */
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** A name that is valid on every file system, and stays readable in any script. */
export function createFileName(name: string, extension: string): string {
  const safeName = name
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '');
  return `${trim(safeName, ' .') || FALLBACK_NAME}.${extension}`;
}
