import {Extension} from '@tiptap/core';
import {Plugin, type Transaction} from '@tiptap/pm/state';
import {MAX_WORKBOOK_LENGTH} from '../src/domain/workbook/notes/markup';
import {postToHost} from './bridge';
import {countHtmlBytes} from './serialize';

/** Notes that are already over the limit may still shrink. */
function exceedsLimit({before, doc}: Transaction): boolean {
  const byteCount = countHtmlBytes(doc.children);
  return (
    byteCount > MAX_WORKBOOK_LENGTH &&
    byteCount > countHtmlBytes(before.children)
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
