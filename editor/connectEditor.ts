import type {Editor} from '@tiptap/core';
import {closeHistory} from '@tiptap/pm/history';
import {cleanWorkbookHtml} from '../src/domain/workbook/cleanWorkbookHtml';
import {postToHost, subscribeToHost} from './bridge';
import {getEditorStatus, runCommand} from './commands';
import {PARSE_OPTIONS} from './createEditor';
import {diffBlocks, serializeBlocks} from './serialize';

function reportEdits(editor: Editor): void {
  let reportedDocument = editor.state.doc;
  let revision = 0;

  function postDocument(): void {
    postToHost({
      type: 'document',
      html: serializeBlocks(reportedDocument.children),
      revision,
    });
  }

  editor.on('update', () => {
    const {doc} = editor.state;
    const splice = diffBlocks(reportedDocument.children, doc.children);
    reportedDocument = doc;
    revision += 1;
    postToHost({type: 'change', splice, revision});
  });
  subscribeToHost('requestDocument', postDocument);
  postDocument();
}

function reportStatus(editor: Editor): void {
  let reportedJson = '';

  function postStatus(): void {
    const status = getEditorStatus(editor);
    const json = JSON.stringify(status);
    if (json !== reportedJson) {
      reportedJson = json;
      document.body.classList.toggle('empty', status.isEmpty);
      postToHost({type: 'status', status});
    }
  }

  editor.on('transaction', postStatus);
  postStatus();
}

/** One undo step, separate from the typing before and after it. */
function replaceContent(editor: Editor, html: string): void {
  editor.view.dispatch(closeHistory(editor.state.tr));
  editor
    .chain()
    .setContent(cleanWorkbookHtml(html), {parseOptions: PARSE_OPTIONS})
    .setTextSelection(0)
    .run();
  editor.view.dispatch(closeHistory(editor.state.tr));
  editor.view.dom.parentElement?.scrollTo(0, 0);
}

export function connectEditor(editor: Editor): void {
  subscribeToHost('focus', () => editor.view.focus());
  subscribeToHost('blur', () => editor.view.dom.blur());
  subscribeToHost('runCommand', ({name}) => runCommand(editor, name));
  subscribeToHost('replaceContent', ({html}) => replaceContent(editor, html));
  subscribeToHost('insertChip', ({chip}) =>
    editor
      .chain()
      .insertContent([
        {type: 'chip', attrs: chip},
        {type: 'text', text: ' '},
      ])
      .scrollIntoView()
      .run(),
  );
  subscribeToHost('insertPicture', ({name, alt}) =>
    editor
      .chain()
      .insertContent({type: 'picture', attrs: {name, alt}})
      .scrollIntoView()
      .run(),
  );
  reportEdits(editor);
  reportStatus(editor);
}
