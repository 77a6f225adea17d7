import {Editor} from '@tiptap/core';
import {Highlight} from '@tiptap/extension-highlight';
import {TaskItem, TaskList} from '@tiptap/extension-list';
import {StarterKit} from '@tiptap/starter-kit';
import type {EditorOptions} from '../src/domain/workbook/notes/messages';
import {ChipNode} from './chipNode';
import {StructuredPaste} from './paste';
import {PictureNode} from './pictureNode';
import {SizeLimit} from './sizeLimit';
import {hideDistantBlocksWhileTyping} from './typingWindow';

export const PARSE_OPTIONS = {preserveWhitespace: true};
const CARET_MARGIN_PX = 32;

/** The keyboard shrinks the view, and a loading picture moves the text below it. */
function keepCaretVisible(editor: Editor): void {
  function revealCaret(): void {
    if (editor.view.hasFocus()) {
      editor.commands.scrollIntoView();
    }
  }
  window.addEventListener('resize', revealCaret);
  editor.view.dom.addEventListener(
    'load',
    ({target}) => {
      const nextBlock = (target as Element).parentElement?.nextElementSibling;
      if (nextBlock?.contains(window.getSelection()?.focusNode ?? null)) {
        revealCaret();
      }
    },
    {capture: true},
  );
}

/** Tiptap's own handler focuses the editor, which would open the keyboard. */
function toggleTasksWithoutFocus({view}: Editor): void {
  view.dom.addEventListener(
    'change',
    event => {
      const checkbox = event.target as HTMLInputElement;
      const content = checkbox.closest('li')?.lastElementChild;
      if (view.editable && content) {
        event.stopPropagation();
        const itemPosition = view.posAtDOM(content, 0) - 1;
        view.dispatch(
          view.state.tr.setNodeAttribute(
            itemPosition,
            'checked',
            checkbox.checked,
          ),
        );
      }
    },
    {capture: true},
  );
}

export function createEditor(
  element: HTMLElement,
  {html, isEditable, strings}: EditorOptions,
): Editor {
  const editor = new Editor({
    element,
    content: html,
    editable: isEditable,
    parseOptions: PARSE_OPTIONS,
    // They would read the asterisks and underscores in pasted text as formatting.
    enablePasteRules: false,
    extensions: [
      StarterKit.configure({
        code: false,
        codeBlock: false,
        horizontalRule: false,
        link: false,
        strike: false,
        heading: {levels: [1, 2, 3]},
        // Enter leaves these, so only a final picture needs a paragraph after it.
        trailingNode: {
          notAfter: [
            'heading',
            'bulletList',
            'orderedList',
            'taskList',
            'blockquote',
          ],
        },
      }),
      Highlight,
      TaskList,
      TaskItem.configure({
        nested: true,
        a11y: {checkboxLabel: node => node.child(0).textContent},
      }),
      ChipNode,
      PictureNode.configure({missingText: strings.pictureMissing}),
      StructuredPaste,
      SizeLimit,
    ],
    editorProps: {
      scrollMargin: CARET_MARGIN_PX,
      scrollThreshold: CARET_MARGIN_PX,
      attributes: {
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-readonly': String(!isEditable),
        'aria-label': strings.label,
        'aria-placeholder': strings.placeholder,
      },
    },
  });
  element.dataset.placeholder = strings.placeholder;
  // An insertion before the first tap goes to the end, not into the title.
  editor.commands.setTextSelection(editor.state.doc.content.size);
  keepCaretVisible(editor);
  toggleTasksWithoutFocus(editor);
  hideDistantBlocksWhileTyping(editor);
  return editor;
}
