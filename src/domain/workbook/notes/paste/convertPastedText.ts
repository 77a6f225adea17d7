import escape from 'lodash/escape';
import {renderLines, type ListItem, type PastedLine} from './renderLines';

const LINE_BREAK = /[\n\r\v\f\u2028\u2029]+/;
const HEADING_MARKER = /^(#{1,3})\s+/;
const QUOTE_MARKER = /^>\s+/;
const TASK_MARKER = /^(?:[-*]\s+)?(?:\[[\sxX]\]\s|[☐☑☒✓✔✅]\uFE0F?)\s*/;
const UNCHECKED_BOX = /\[\s\]|☐/;
const BULLET_MARKER = /^(?:[-*–·]\s|[•◦▪‣⁃●○■]\uFE0F?)\s*/;
const NUMBER_MARKER = /^(\d{1,3})[.)]\s+/;
const TAB_AS_SPACES = '    ';

function formatBlock(text: string, tagName = 'p'): string {
  return `<${tagName}>${escape(text)}</${tagName}>`;
}

function parseListMarker(
  text: string,
  level: number,
): {marker: string; item?: ListItem} {
  const task = TASK_MARKER.exec(text);
  if (task) {
    const isChecked = !UNCHECKED_BOX.test(task[0]);
    return {marker: task[0], item: {kind: 'task', level, isChecked}};
  }
  const bullet = BULLET_MARKER.exec(text);
  if (bullet) {
    return {marker: bullet[0], item: {kind: 'bullet', level}};
  }
  const numbered = NUMBER_MARKER.exec(text);
  if (numbered) {
    const number = Number(numbered[1]);
    return {marker: numbered[0], item: {kind: 'number', level, number}};
  }
  return {marker: ''};
}

function parseLine(line: string): PastedLine {
  const text = line.trim();
  const heading = HEADING_MARKER.exec(text);
  if (heading) {
    const [marker, hashes] = heading;
    return {html: formatBlock(text.slice(marker.length), `h${hashes.length}`)};
  }
  if (QUOTE_MARKER.test(text)) {
    return {html: formatBlock(text.replace(QUOTE_MARKER, '')), isQuote: true};
  }
  const indentWidth = line
    .replace(/\t/g, TAB_AS_SPACES)
    .search(/[^ \u00A0\u3000]/);
  const {marker, item} = parseListMarker(text, indentWidth);
  return {html: formatBlock(text.slice(marker.length)), item};
}

/** Turns typed bullets, numbers, check boxes and indents into Workbook HTML. */
export function convertPastedText(text: string): string {
  const lines = text.split(LINE_BREAK).filter(line => line.trim() !== '');
  return renderLines(lines.map(parseLine));
}
