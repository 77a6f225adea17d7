import {DomUtils} from 'htmlparser2';
import type {CssDeclarations, HtmlElement} from './htmlTree';
import type {ListItem} from './renderLines';

export interface OpenList {
  isOrdered: boolean;
  level: number;
  nextNumber: number;
}

/** Word writes each bullet or number as text, in a span that it flags. */
export function isWordListMarker({attribs}: HtmlElement): boolean {
  return /mso-list:\s*ignore/i.test(attribs.style ?? '');
}

/** Word's list items are paragraphs that name their level. */
export function readWordListItem(
  element: HtmlElement,
  css: CssDeclarations,
): ListItem | undefined {
  const levelMatch = /level(\d+)/.exec(css['mso-list'] ?? '');
  if (!levelMatch) {
    return undefined;
  }
  const level = Number(levelMatch[1]);
  const marker = DomUtils.textContent(
    DomUtils.findAll(isWordListMarker, element.children),
  ).trim();
  if (!/\d|\w[.)]/.test(marker)) {
    return {kind: 'bullet', level};
  }
  const digits = /(\d{1,9})[.)]?$/.exec(marker)?.[1];
  return {kind: 'number', level, number: digits ? Number(digits) : undefined};
}

/** Advances `list.nextNumber`. */
export function takeListItem({attribs}: HtmlElement, list: OpenList): ListItem {
  // Word for the web puts each item in a list of its own.
  const level = Number(attribs['data-aria-level']) || list.level;
  const checkedState = attribs['aria-checked'] ?? attribs['data-checked'];
  if (checkedState !== undefined) {
    return {kind: 'task', level, isChecked: checkedState === 'true'};
  }
  const number = Number(attribs.value) || list.nextNumber;
  list.nextNumber = number + 1;
  return list.isOrdered
    ? {kind: 'number', level, number}
    : {kind: 'bullet', level};
}
