import {Node} from '@tiptap/core';
import {
  NodeSelection,
  Plugin,
  TextSelection,
  type EditorState,
  type Transaction,
} from '@tiptap/pm/state';
import type {EditorView, NodeView} from '@tiptap/pm/view';
import {postToHost, subscribeToHost} from './bridge';

/** The page has no file access, so it requests a picture once it is visible. */
function createPictureView(
  name: string,
  alt: string,
  missingText: string,
): NodeView {
  const dom = document.createElement('figure');
  dom.className = 'placeholder';

  const observer = new IntersectionObserver(entries => {
    if (entries.some(entry => entry.isIntersecting)) {
      observer.disconnect();
      postToHost({type: 'requestPicture', name});
    }
  });
  observer.observe(dom);

  const unsubscribe = subscribeToHost('picture', picture => {
    if (picture.name !== name) {
      return;
    }
    if (picture.dataUri) {
      dom.replaceChildren(
        Object.assign(new Image(), {src: picture.dataUri, alt}),
      );
      dom.classList.remove('placeholder');
    } else {
      dom.textContent = missingText;
    }
  });

  return {
    dom,
    destroy() {
      observer.disconnect();
      unsubscribe();
    },
  };
}

/** An edit may leave a new picture selected, and the next key would replace it. */
function moveCaretPastPicture(
  transactions: readonly Transaction[],
  _previousState: EditorState,
  state: EditorState,
): Transaction | null {
  const {selection, schema} = state;
  const isPictureSelected =
    selection instanceof NodeSelection &&
    selection.node.type.name === 'picture';
  if (!isPictureSelected || !transactions.some(({docChanged}) => docChanged)) {
    return null;
  }
  const transaction = state.tr;
  if (!selection.$to.nodeAfter?.isTextblock) {
    transaction.insert(selection.to, schema.nodes.paragraph.create());
  }
  return transaction.setSelection(
    TextSelection.create(transaction.doc, selection.to + 1),
  );
}

/** Chromium loses its caret, yet still reports it, when a picture follows another. */
function reapplySelection(view: EditorView): void {
  if (view.hasFocus()) {
    window.getSelection()?.removeAllRanges();
    view.focus();
  }
}

export const PictureNode = Node.create<{missingText: string}>({
  name: 'picture',
  group: 'block',
  atom: true,
  addOptions: () => ({missingText: ''}),
  addAttributes: () => ({
    name: {parseHTML: element => element.dataset.media},
    alt: {default: '', parseHTML: element => element.getAttribute('alt')},
  }),
  parseHTML: () => [{tag: 'img[data-media]'}],
  renderHTML: ({node: {attrs}}) => [
    'img',
    {'data-media': attrs.name, alt: attrs.alt},
  ],
  addProseMirrorPlugins: () => [
    new Plugin({appendTransaction: moveCaretPastPicture}),
  ],
  addNodeView() {
    return ({node: {attrs}, view}) => {
      queueMicrotask(() => reapplySelection(view));
      return createPictureView(attrs.name, attrs.alt, this.options.missingText);
    };
  },
});
