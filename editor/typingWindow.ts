import type {Editor} from '@tiptap/core';
import type {EditorState} from '@tiptap/pm/state';
import {findChangedRange} from '../src/domain/workbook/notes/findChangedRange';

/** About 5,000 words. Shorter notes are fast with every block rendered. */
const MIN_DOCUMENT_SIZE = 30_000;

/** The top-level blocks that stay rendered. */
interface TypingWindow {
  hiddenCountBefore: number;
  hiddenCountAfter: number;
  /** The distances from the rendered blocks to the root's edges. */
  marginTop: number;
  marginBottom: number;
}

/** The blocks within one screen of the viewport. */
function measureWindow(root: HTMLElement): TypingWindow {
  const rootRect = root.getBoundingClientRect();
  const rects = Array.from(root.children, block =>
    block.getBoundingClientRect(),
  );
  const hiddenCountBefore = rects.filter(
    rect => rect.bottom < -window.innerHeight,
  ).length;
  const hiddenCountAfter = rects.filter(
    rect => rect.top > 2 * window.innerHeight,
  ).length;
  return {
    hiddenCountBefore,
    hiddenCountAfter,
    marginTop: rects[hiddenCountBefore].top - rootRect.top,
    marginBottom:
      rootRect.bottom - rects[rects.length - hiddenCountAfter - 1].bottom,
  };
}

/** Margins absorb those of a block's children, to which padding would add. */
function formatWindowCss({
  hiddenCountBefore,
  hiddenCountAfter,
  marginTop,
  marginBottom,
}: TypingWindow): string {
  return `
    .tiptap {display: flow-root; padding-block: 0}
    .tiptap > :nth-child(${hiddenCountBefore + 1}) {margin-top: ${marginTop}px}
    .tiptap > :nth-last-child(${hiddenCountAfter + 1}) {margin-bottom: ${marginBottom}px}
    .tiptap > :nth-child(-n + ${hiddenCountBefore}),
    .tiptap > :nth-last-child(-n + ${hiddenCountAfter}) {display: none}`;
}

function coversViewport(
  typingWindow: TypingWindow,
  root: HTMLElement,
): boolean {
  const {hiddenCountBefore, hiddenCountAfter, marginTop, marginBottom} =
    typingWindow;
  const {top, bottom} = root.getBoundingClientRect();
  return (
    (hiddenCountBefore === 0 || top + marginTop < 0) &&
    (hiddenCountAfter === 0 || bottom - marginBottom > window.innerHeight)
  );
}

function containsCaret(
  {hiddenCountBefore, hiddenCountAfter}: TypingWindow,
  {doc, selection}: EditorState,
): boolean {
  const blockIndex = selection.$head.index(0);
  return (
    selection.empty &&
    blockIndex >= hiddenCountBefore &&
    blockIndex < doc.childCount - hiddenCountAfter
  );
}

function containsEdit(
  {hiddenCountBefore, hiddenCountAfter}: TypingWindow,
  {doc: oldDoc}: EditorState,
  {doc}: EditorState,
): boolean {
  const {start, newEnd} = findChangedRange(oldDoc.children, doc.children);
  return (
    doc === oldDoc ||
    (start >= hiddenCountBefore && newEnd <= doc.childCount - hiddenCountAfter)
  );
}

/**
 * For each key, a browser walks all the rendered text of an editable element.
 * During uninterrupted typing in long notes, this replaces the distant blocks
 * with margins. It changes only a style sheet, never the document.
 */
export function hideDistantBlocksWhileTyping(editor: Editor): void {
  const root = editor.view.dom;
  const styleSheet = document.head.appendChild(document.createElement('style'));
  let activeWindow: TypingWindow | null = null;

  function hideDistantBlocks(): void {
    if (activeWindow || editor.state.doc.nodeSize < MIN_DOCUMENT_SIZE) {
      return;
    }
    const typingWindow = measureWindow(root);
    if (containsCaret(typingWindow, editor.state)) {
      activeWindow = typingWindow;
      styleSheet.textContent = formatWindowCss(typingWindow);
    }
  }

  function showAllBlocks(): void {
    if (activeWindow) {
      activeWindow = null;
      styleSheet.textContent = '';
    }
  }

  function ensureViewportIsCovered(): void {
    if (activeWindow && !coversViewport(activeWindow, root)) {
      showAllBlocks();
    }
  }

  root.addEventListener('input', event => {
    // An input method addresses its composition by offsets in the rendered text.
    if (!(event as InputEvent).isComposing) {
      hideDistantBlocks();
    }
  });
  root.parentElement?.addEventListener('scroll', ensureViewportIsCovered);
  editor.on('update', ensureViewportIsCovered);
  editor.on('beforeTransaction', ({nextState}) => {
    if (
      activeWindow &&
      !(
        containsCaret(activeWindow, nextState) &&
        containsEdit(activeWindow, editor.state, nextState)
      )
    ) {
      showAllBlocks();
    }
  });

  // The browser's own Select All and caret jumps reach only rendered text.
  for (const eventName of ['pointerdown', 'selectstart', 'blur']) {
    root.addEventListener(eventName, showAllBlocks);
  }
  root.addEventListener('keydown', ({ctrlKey, metaKey}) => {
    if (ctrlKey || metaKey) {
      showAllBlocks();
    }
  });
  window.addEventListener('resize', showAllBlocks);
}
