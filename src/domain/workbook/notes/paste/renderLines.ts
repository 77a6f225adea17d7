export interface ListItem {
  kind: 'bullet' | 'number' | 'task';
  /** A greater level nests under a lesser one. Levels need not be consecutive. */
  level: number;
  number?: number;
  isChecked?: boolean;
}

export interface PastedLine {
  /** One paragraph, heading or picture. */
  html: string;
  isQuote?: boolean;
  /** Lines that share this object belong to the same item. */
  item?: ListItem;
}

/** Dancers number lines by count, so a jump from 5 to 7 starts a new list. */
function continuesList(previous: ListItem, item: ListItem): boolean {
  return (
    previous.level === item.level &&
    previous.kind === item.kind &&
    (previous.number === undefined || item.number === previous.number + 1)
  );
}

function formatListTag({kind, number = 1}: ListItem): string {
  if (kind === 'number') {
    return number === 1 ? '<ol>' : `<ol start="${number}">`;
  }
  return kind === 'task' ? '<ul data-type="taskList">' : '<ul>';
}

function formatItemTag({kind, isChecked = false}: ListItem): string {
  return kind === 'task'
    ? `<li data-type="taskItem" data-checked="${isChecked}">`
    : '<li>';
}

/** Nests a flat sequence of lines into lists and quotes. */
export function renderLines(lines: readonly PastedLine[]): string {
  const output: string[] = [];
  // The innermost item is first.
  const openItems: ListItem[] = [];
  let isQuoteOpen = false;

  function closeListsUntil(shouldStayOpen: (item: ListItem) => boolean): void {
    while (openItems.length > 0 && !shouldStayOpen(openItems[0])) {
      output.push(
        openItems.shift()?.kind === 'number' ? '</li></ol>' : '</li></ul>',
      );
    }
  }

  function openItem(item: ListItem): void {
    closeListsUntil(
      open => open.level < item.level || continuesList(open, item),
    );
    if (openItems[0]?.level === item.level) {
      openItems.shift();
      output.push('</li>');
    } else {
      output.push(formatListTag(item));
    }
    openItems.unshift(item);
    output.push(formatItemTag(item));
  }

  function appendLine({html, item, isQuote = false}: PastedLine): void {
    if (isQuote !== isQuoteOpen) {
      closeListsUntil(() => false);
      output.push(isQuote ? '<blockquote>' : '</blockquote>');
      isQuoteOpen = isQuote;
    }
    if (item && !openItems.includes(item)) {
      openItem(item);
    } else {
      closeListsUntil(open => open === item);
    }
    output.push(html);
  }

  // The final empty line closes whatever is open.
  [...lines, {html: ''}].forEach(appendLine);
  return output.join('');
}
