import html2canvas from 'html2canvas-pro';
import type {ViewCaptureService} from '../../src/services/viewCapture';
import type {BrowserFiles} from './files';

const PHONE_PIXEL_RATIO = 3;

export function createBrowserViewCapture(
  files: BrowserFiles,
): ViewCaptureService {
  return {
    async writePng(view, targetPath) {
      const canvas = await html2canvas(view as unknown as HTMLElement, {
        scale: PHONE_PIXEL_RATIO,
        logging: false,
        // Text is measured in a clone, which lacks fonts added through FontFace.
        onclone: clone => document.fonts.forEach(font => clone.fonts.add(font)),
      });
      const [, base64] = canvas.toDataURL('image/png').split(',');
      await files.writeFile(targetPath, base64, 'base64');
    },
  };
}
