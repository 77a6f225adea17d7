import type {Page} from '@playwright/test';
import {extractText} from 'unpdf';
import {getButton} from './app';

/** Shares the previewed PDF, and returns the document sent to the print dialog. */
export async function shareDocument(page: Page): Promise<string> {
  await getButton(page, 'Share PDF').click();
  return String(await page.locator('#print-frame').getAttribute('srcdoc'));
}

/** Prints as the dialog's "Save as PDF" does. */
export async function printHtml(
  printPage: Page,
  html: string,
): Promise<Buffer> {
  await printPage.setContent(html);
  return printPage.pdf({preferCSSPageSize: true});
}

/** The text of each page, with its white space collapsed. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  const {text} = await extractText(new Uint8Array(pdf));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}
