import {createElement} from 'react';

/** Stores the printable HTML in place of the PDF, so tests can read its text. */
export function createFakePdf(files) {
  return {
    writePdf: jest.fn((html, _pageSize, targetPath) =>
      files.writeFile(targetPath, html, 'utf8'),
    ),
    PdfView: ({label, ...props}) =>
      createElement('PdfView', {'aria-label': label, ...props}),
  };
}
