import {Extension} from '@tiptap/core';
import {Plugin, type Transaction} from '@tiptap/pm/state';
import {MAX_WORKBOOK_LENGTH} from '../src/domain/workbook/notes/markup';
import {postToHost} from './bridge';
import {measureBlocks} from './serialize';

/** Notes that are already over the limit may still shrink. */
function exceedsLimit({before, doc}: Transaction): boolean {
  const length = measureBlocks(doc.children);
  return (
    length > MAX_WORKBOOK_LENGTH && length > measureBlocks(before.children)
  );
}

function filterTransaction(transaction: Transaction): boolean {
  if (transaction.docChanged && exceedsLimit(transaction)) {
    postToHost({type: 'problem', problem: 'tooLarge'});
    return false;
  }
  return true;
}

export const SizeLimit = Extension.create({
  name: 'sizeLimit',
  addProseMirrorPlugins: () => [new Plugin({filterTransaction})],
});
