import type {TFunction} from 'i18next';
import escape from 'lodash/escape';
import {PRINT_COLORS} from '../document/pageCss';
import type {DocumentBlock, Paper, PrintDocument} from '../document/types';
import {
  listExportedSections,
  type Cv,
  type CvItem,
  type CvSection,
} from './createCv';

const CV_CSS = `
.page:first-child header { visibility: hidden; }
h1 { font-size: 34px; line-height: 44px; }
.subtitle { font-size: 16px; line-height: 24px; color: ${PRINT_COLORS.textMuted}; }
h2 { padding: 28px 0 6px; border-bottom: 2px solid ${PRINT_COLORS.text}; font-size: 17px; line-height: 24px; }
.entry { display: flex; gap: 16px; padding-top: 14px; }
.dates { flex: 0 0 156px; color: ${PRINT_COLORS.textMuted}; }
.entry div { flex: 1; }
h3 { font-size: 15px; }
.routine { color: ${PRINT_COLORS.textMuted}; }
`;

function renderItem(
  {title, details, dates, routine}: CvItem,
  t: TFunction,
): string {
  const routineLabel = routine
    ? t('profile.linkedRoutine', {name: routine.name})
    : '';
  return `<div class="entry"><p class="dates">${escape(dates)}</p><div>
<h3 dir="auto">${escape(title)}</h3>
<p dir="auto">${escape(details)}</p>
<p class="routine">${escape(routineLabel)}</p>
</div></div>`;
}

function createSectionBlocks(
  {heading, items}: CvSection,
  t: TFunction,
): DocumentBlock[] {
  const headingBlock = {
    html: `<h2>${escape(heading)}</h2>`,
    keepWithNext: true,
  };
  const itemBlocks = items.map((item, index) => ({
    html: renderItem(item, t),
    continuationHeader: index > 0 ? headingBlock : undefined,
  }));
  return [headingBlock, ...itemBlocks];
}

export function createCvDocument(
  cv: Cv,
  paper: Paper,
  t: TFunction,
): PrintDocument {
  const {title, subtitle, fileName} = cv;
  return {
    title,
    subtitle,
    fileName,
    footer: '',
    pageSetup: {paper, orientation: 'portrait'},
    css: CV_CSS,
    blocks: [
      {
        html: `<h1 dir="auto">${escape(title)}</h1><p class="subtitle">${escape(subtitle)}</p>`,
      },
      ...listExportedSections(cv).flatMap(section =>
        createSectionBlocks(section, t),
      ),
    ],
  };
}
