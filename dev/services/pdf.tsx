import {
  useEffect,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {PAGE_MARGIN_PX} from '../../src/domain/document/pageCss';
import type {PdfService, PdfViewProps} from '../../src/services/pdf';
import type {BrowserFiles} from './files';

const FRAME_STYLE: CSSProperties = {
  flex: 1,
  minHeight: 0,
  width: '100%',
  border: 0,
};
const VIEWER_CSS = `
  html { overflow-x: hidden; scrollbar-width: none; }
  body { position: absolute; transform-origin: 0 0; }
  .page { padding-bottom: ${PAGE_MARGIN_PX}px; }
  .page + .page { margin-top: 24px; }
`;

/** A transform keeps the line breaks of the printed pages; `zoom` would not. */
function fitPagesToFrame(frame: HTMLIFrameElement): void {
  const body = frame.contentDocument?.body;
  if (body) {
    body.style.transform = `scale(${frame.clientWidth / body.offsetWidth})`;
  }
}

/**
 * A page cannot print to a file, so the stored "PDF" is the printable HTML.
 * `PdfView` displays it, and the share service opens the print dialog on it.
 */
export function createBrowserPdf(files: BrowserFiles): PdfService {
  function PdfView({path, label, onError}: PdfViewProps): ReactElement | null {
    const [html, setHtml] = useState<string | null>(null);

    useEffect(() => {
      files.readFile(path, 'utf8').then(setHtml, onError);
    }, [onError, path]);

    return html === null ? null : (
      <iframe
        title={label}
        sandbox="allow-same-origin"
        srcDoc={html.replace('</style>', `${VIEWER_CSS}</style>`)}
        style={FRAME_STYLE}
        onLoad={({currentTarget: frame}) => {
          fitPagesToFrame(frame);
          new ResizeObserver(() => fitPagesToFrame(frame)).observe(frame);
        }}
      />
    );
  }

  return {
    writePdf: (html, _pageSize, targetPath) =>
      files.writeFile(targetPath, html, 'utf8'),
    PdfView,
  };
}
