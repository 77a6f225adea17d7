import throttle from 'lodash/throttle';
import {MINUTE_MS} from '../../domain/timeUnits';
import {measureEdit} from '../../domain/workbook/notes/deletedText';
import type {HtmlSplice} from '../../domain/workbook/notes/messages';
import {listPictureNames} from '../../domain/workbook/notes/references';
import {getMediaPath, retainMedia} from '../media';
import {saveWorkbook} from '../slices/workbooks.slice';
import type {AppStore} from '../store';
import {addVersion} from './versions';

const SAVE_INTERVAL_MS = 500;
export const VERSION_INTERVAL_MS = 10 * MINUTE_MS;
/** A shorter deletion is a typing correction, and gets no version of its own. */
const MIN_VERSIONED_DELETION_LENGTH = 8;
const EMPTY_DOCUMENT_HTML = '<p></p>';

/** Consecutive deletions, such as those of a held Backspace key. */
interface DeletionRun {
  /** The notes before the first of them. */
  html: string;
  length: number;
}

function toStoredHtml(html: string): string {
  return html === EMPTY_DOCUMENT_HTML ? '' : html;
}

/**
 * The app's copy of the notes that are being edited. It receives every edit at
 * once, so it outlives the WebView, and saves at most every `SAVE_INTERVAL_MS`.
 */
export class NotesDraft {
  private html: string;
  /** Null until a page has reported its document. */
  private revision: number | null = null;
  private deletionRun: DeletionRun | null = null;
  private versionedAtMs = -Infinity;
  private readonly releasesByPicture = new Map<string, () => void>();
  private readonly scheduleSave = throttle(
    () => this.saveHtml(),
    SAVE_INTERVAL_MS,
    {leading: false},
  );

  constructor(
    private readonly store: AppStore,
    private readonly routineId: string,
  ) {
    this.html = store.getState().workbooks[routineId]?.html ?? '';
  }

  getHtml(): string {
    return this.html;
  }

  /** Adopts the page's HTML, to which its splices refer. Revision 0 is not saved. */
  setDocument(html: string, revision: number): void {
    this.html = html;
    this.revision = revision;
    this.retainPictures(listPictureNames(html));
    if (revision > 0) {
      this.scheduleSave();
    }
  }

  /** Returns false, and changes nothing, unless `revision` is the next one. */
  applySplice({from, to, html}: HtmlSplice, revision: number): boolean {
    if (this.revision !== revision - 1) {
      return false;
    }
    this.updateHistory(this.html.slice(from, to), html);
    this.retainPictures(listPictureNames(html));
    this.html = this.html.slice(0, from) + html + this.html.slice(to);
    this.revision = revision;
    this.scheduleSave();
    return true;
  }

  /** Keeps the files until `close`, because undo can bring a picture back. */
  retainPictures(names: readonly string[]): void {
    for (const name of names) {
      if (!this.releasesByPicture.has(name)) {
        const release = this.store.dispatch(retainMedia([getMediaPath(name)]));
        this.releasesByPicture.set(name, release);
      }
    }
  }

  saveVersion(html = this.html): void {
    this.versionedAtMs = Date.now();
    this.store.dispatch(addVersion(this.routineId, toStoredHtml(html)));
  }

  flush(): void {
    this.scheduleSave.flush();
  }

  close(): void {
    this.flush();
    this.releasesByPicture.forEach(release => release());
    this.releasesByPicture.clear();
  }

  /** Runs before the edit from `oldHtml` to `newHtml` is applied. */
  private updateHistory(oldHtml: string, newHtml: string): void {
    if (Date.now() - this.versionedAtMs >= VERSION_INTERVAL_MS) {
      this.deletionRun = null;
      this.saveVersion();
    }
    const {deletedLength, insertedLength} = measureEdit(oldHtml, newHtml);
    if (deletedLength > 0) {
      this.deletionRun ??= {html: this.html, length: 0};
      this.deletionRun.length += deletedLength;
      if (this.deletionRun.length >= MIN_VERSIONED_DELETION_LENGTH) {
        this.saveVersion(this.deletionRun.html);
      }
    }
    if (insertedLength > 0) {
      this.deletionRun = null;
    }
  }

  private saveHtml(): void {
    if (this.routineId in this.store.getState().routines) {
      this.store.dispatch(
        saveWorkbook({
          id: this.routineId,
          html: toStoredHtml(this.html),
          updatedAt: new Date().toISOString(),
        }),
      );
    }
  }
}
