import {Extension} from '@tiptap/core';
import {Plugin} from '@tiptap/pm/state';
import type {EditorView} from '@tiptap/pm/view';
import {cleanWorkbookHtml} from '../src/domain/workbook/cleanWorkbookHtml';
import {
  fitsWorkbookLimit,
  formatPictureHtml,
} from '../src/domain/workbook/notes/markup';
import {
  convertPastedHtml,
  listPastedPictureSources,
} from '../src/domain/workbook/notes/paste/convertPastedHtml';
import {convertPastedText} from '../src/domain/workbook/notes/paste/convertPastedText';
import {postToHost} from './bridge';
import {storePicture} from './storePicture';

/** ProseMirror marks its own copies with the depths at which they are open. */
const SLICE_ATTRIBUTE = /<[^<>]* data-pm-slice="(\d+ \d+)/;

function transformPastedHTML(html: string): string {
  const openDepths = SLICE_ATTRIBUTE.exec(html)?.[1];
  return openDepths
    ? cleanWorkbookHtml(html).replace(
        /^<\w+/,
        `$& data-pm-slice="${openDepths} []"`,
      )
    : cleanWorkbookHtml(convertPastedHtml(html));
}

async function pasteWithPictures(
  view: EditorView,
  html: string,
  sources: readonly string[],
): Promise<void> {
  const pictureNames = new Map<string, string>();
  for (const source of sources) {
    const name = await storePicture(source);
    if (name) {
      pictureNames.set(source, name);
    }
  }
  view.pasteHTML(convertPastedHtml(html, pictureNames));
}

async function pasteFiles(
  view: EditorView,
  files: readonly File[],
): Promise<void> {
  for (const file of files) {
    const fileUri = URL.createObjectURL(file);
    const name = await storePicture(fileUri);
    URL.revokeObjectURL(fileUri);
    if (name) {
      view.pasteHTML(formatPictureHtml(name));
    }
  }
}

/** Returns false to leave the paste to ProseMirror and `transformPastedHTML`. */
function pasteClipboard(view: EditorView, clipboard: DataTransfer): boolean {
  const text = clipboard.getData('text/plain');
  if (!fitsWorkbookLimit(text)) {
    postToHost({type: 'problem', problem: 'tooLarge'});
    return true;
  }
  const html = clipboard.getData('text/html');
  const files = Array.from(clipboard.files).filter(file =>
    file.type.startsWith('image/'),
  );
  // Word also puts a picture of the copied text on the clipboard.
  if (files.length > 0 && convertPastedHtml(html) === '') {
    pasteFiles(view, files);
    return true;
  }
  const pictureSources = listPastedPictureSources(html);
  if (pictureSources.length > 0) {
    pasteWithPictures(view, html, pictureSources);
    return true;
  }
  const isMultilineText = html === '' && /[\n\r\u2028\u2029]/.test(text.trim());
  return isMultilineText && view.pasteHTML(convertPastedText(text));
}

function handlePasteEvent(view: EditorView, event: ClipboardEvent): void {
  if (
    view.editable &&
    event.clipboardData &&
    pasteClipboard(view, event.clipboardData)
  ) {
    event.preventDefault();
  }
}

export const StructuredPaste = Extension.create({
  name: 'structuredPaste',
  addProseMirrorPlugins: () => [
    new Plugin({props: {handleDOMEvents: {paste: handlePasteEvent}}}),
  ],
  transformPastedHTML,
});
