import {getFileName} from '../../src/core/media/paths';
import {PDF_MIME_TYPE} from '../../src/services/pdf';
import type {ShareService} from '../../src/services/share';
import type {BrowserFiles} from './files';

const PRINT_FRAME_ID = 'print-frame';

/** The frame stays until the next call, since the dialog may outlive `print`. */
async function openPrintDialog(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;

  // "Save as PDF" names the file after the top-level page.
  const topDocument = (window.top ?? window).document;
  const originalTitle = topDocument.title;
  topDocument.title = frame.contentDocument?.title ?? originalTitle;
  frame.contentWindow?.print();
  topDocument.title = originalTitle;
}

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export function createBrowserShare(files: BrowserFiles): ShareService {
  return {
    async shareFile(path, mimeType) {
      if (mimeType === PDF_MIME_TYPE) {
        await openPrintDialog(await files.readFile(path, 'utf8'));
      } else {
        downloadFile(files.getUri(path), getFileName(path));
      }
    },
  };
}
