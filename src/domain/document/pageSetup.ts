import type {PageSetup, PageSize, Paper} from './types';

const PX_PER_PT = 96 / 72;
const PORTRAIT_SIZES: Record<Paper, PageSize> = {
  a4: {widthPt: 595, heightPt: 842},
  letter: {widthPt: 612, heightPt: 792},
};
const LETTER_LOCALE = /-(US|CA|MX|PH|CL|CO|CR|GT|PA|PR|VE)\b/;

export function getPageSize({paper, orientation}: PageSetup): PageSize {
  const {widthPt, heightPt} = PORTRAIT_SIZES[paper];
  return orientation === 'portrait'
    ? {widthPt, heightPt}
    : {widthPt: heightPt, heightPt: widthPt};
}

/** Rounds down, so that the result never exceeds the paper. */
export function convertPtToPx(lengthPt: number): number {
  return Math.floor(lengthPt * PX_PER_PT);
}

export function getDefaultPaper(
  locale: string = new Intl.DateTimeFormat().resolvedOptions().locale,
): Paper {
  return LETTER_LOCALE.test(locale) ? 'letter' : 'a4';
}
