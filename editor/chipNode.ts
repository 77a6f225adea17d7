import {Node} from '@tiptap/core';
import type {NodeView} from '@tiptap/pm/view';
import type {Chip, ChipReference} from '../src/domain/workbook/notes/markup';
import {postToHost, subscribeToHost} from './bridge';

const pendingChips: ChipReference[] = [];

/** Sends one message for all the chips that an update creates. */
function requestLabel(chip: ChipReference): void {
  if (pendingChips.length === 0) {
    queueMicrotask(() =>
      postToHost({type: 'subscribeToChips', chips: pendingChips.splice(0)}),
    );
  }
  pendingChips.push(chip);
}

/** A new label changes only the view, so it is neither an edit nor an undo step. */
function createChipView({type, id, label}: Chip): NodeView {
  const dom = document.createElement('span');
  dom.className = `chip ${type}`;
  dom.textContent = label;
  dom.setAttribute('role', 'button');
  // A tap plays the chip without moving the caret or opening the keyboard.
  dom.addEventListener('mousedown', event => event.preventDefault());
  dom.addEventListener('click', () =>
    postToHost({type: 'chipPress', chip: {type, id}}),
  );

  const unsubscribe = subscribeToHost('chipLabels', ({labelsById}) => {
    const currentLabel = labelsById[id];
    dom.classList.toggle('missing', currentLabel === null);
    if (currentLabel && currentLabel !== dom.textContent) {
      dom.textContent = currentLabel;
    }
  });
  requestLabel({type, id});

  return {
    dom,
    stopEvent: event => event.type === 'mousedown',
    destroy: unsubscribe,
  };
}

export const ChipNode = Node.create({
  name: 'chip',
  group: 'inline',
  inline: true,
  atom: true,
  selectable: false,
  addAttributes: () => ({
    type: {parseHTML: element => element.dataset.type},
    id: {parseHTML: element => element.dataset.id},
    label: {default: '', parseHTML: element => element.textContent},
  }),
  parseHTML: () => [{tag: 'span[data-type][data-id]'}],
  renderHTML: ({node: {attrs}}) => [
    'span',
    {'data-type': attrs.type, 'data-id': attrs.id},
    attrs.label,
  ],
  renderText: ({node}) => node.attrs.label,
  addNodeView() {
    return ({node}) => createChipView(node.attrs as Chip);
  },
});
