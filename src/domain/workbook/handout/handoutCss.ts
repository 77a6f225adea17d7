import {PRINT_COLORS} from '../../document/pageCss';

export const ROW_LABEL_WIDTH_PX = 62;

const {text, textMuted, rule, fill, highlight, paper} = PRINT_COLORS;

export const HANDOUT_CSS = `
h1 { padding-top: 14px; border-top: 3px solid ${text}; font-size: 28px; line-height: 36px; }
h2 { padding: 22px 0 4px; font-size: 18px; line-height: 26px; }
.summary { display: flex; flex-wrap: wrap; gap: 6px 36px; padding-top: 10px; }
.summary dt, .columns { color: ${textMuted}; font-size: 10px; line-height: 16px; }
.summary dd { font-weight: 600; }

.section-row { display: grid; grid-template-columns: minmax(0, 3fr) repeat(4, minmax(0, 1.2fr)); gap: 8px; padding: 3px 0; border-bottom: 1px solid ${rule}; font-size: 12px; }
.section-row.columns { border-color: ${text}; font-size: 10px; }

.sheet-heading { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 10px 0 3px; }
.sheet-heading h3 { font-size: 14px; }
.sheet-heading span { flex: none; font-size: 11px; }
.line { display: flex; }
.line-label { flex: 0 0 ${ROW_LABEL_WIDTH_PX}px; padding: 3px 5px; font-size: 9px; line-height: 13px; color: ${textMuted}; }
.line-label b { display: block; font-size: 14px; line-height: 17px; color: ${text}; }
.cells { flex: 1; min-width: 0; display: grid; }
.cells > * { grid-row: 1; }
.counts { border: 1px solid ${text}; background: ${fill}; font-weight: 600; font-size: 11px; line-height: 19px; }
.counts .cells > * { padding-left: 5px; }
.counts .line-label { color: ${text}; }
.row { border: solid ${text}; border-width: 0 1px; font-size: 11px; line-height: 14px; }
.row.end { border-bottom-width: 2px; }
.cell { min-height: 36px; padding: 3px 4px; border-left: 1px solid ${rule}; }
.silent { background: ${fill}; }
.missing { border-left: 1px solid ${rule}; background: ${highlight}; }
.missing + .missing { border-left: 0; }
.cell i { color: ${textMuted}; font-size: 9px; }
.cue { display: inline-block; padding: 0 3px; font-size: 10px; border-radius: 3px; background: ${text}; color: ${paper}; }
.clip { min-height: 16px; margin: 0 2px 2px 0; padding: 1px 5px; border-left: 3px solid ${text}; background: ${fill}; font-size: 10px; font-weight: 600; }
.clip.continuation { border-color: ${fill}; font-weight: 400; }
.row-note { border-top: 1px dotted ${rule}; }
.row-note .line-label { font-size: 10px; line-height: 15px; font-weight: 600; color: ${text}; }
.row-note .text { flex: 1; min-width: 0; padding: 3px 5px; font-size: 11px; line-height: 15px; }

.paragraph { position: relative; }
.spaced { padding-top: 6px; }
.paragraph h3 { padding-top: 8px; font-size: 17px; line-height: 24px; }
.paragraph h4 { padding-top: 6px; font-size: 15px; line-height: 22px; }
.paragraph h5 { padding-top: 4px; font-size: 13px; }
.indent { padding-left: 24px; }
.quote { padding-left: 12px; border-left: 3px solid ${rule}; }
.marker { position: absolute; right: 100%; padding-right: 7px; white-space: nowrap; }
.marker svg { display: block; margin-top: 4px; fill: none; stroke: ${text}; }
mark { background: ${highlight}; color: inherit; }
.paragraph img { display: block; max-width: 100%; max-height: 300px; border-radius: 6px; }

.moves { display: grid; gap: 14px; padding-top: 10px; }
.move { display: flex; align-items: center; gap: 10px; font-size: 10px; line-height: 15px; }
.move b { display: block; font-size: 12px; line-height: 17px; }
.cover { flex: none; width: 78px; height: 98px; border-radius: 6px; background: ${fill}; object-fit: cover; font-size: 30px; font-weight: 600; line-height: 98px; text-align: center; }
`;

/** Leaves room for handwriting. */
export const BLANK_SHEET_CSS = '.cell { min-height: 62px; }';
