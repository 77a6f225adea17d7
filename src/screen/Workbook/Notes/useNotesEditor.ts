import {useEffect, useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {getFileName, writeMediaFile} from '../../../core/media';
import {describeMediaError} from '../../../core/media/describeMediaError';
import type {AppThunk} from '../../../core/store';
import {NotesDraft} from '../../../core/workbook/NotesDraft';
import type {
  HostMessage,
  PageMessage,
} from '../../../domain/workbook/notes/messages';
import {useAppStore} from '../../../hooks/useStore';
import {showToast} from '../../../utils/toast';
import {useFlushOnLeave} from '../useFlushOnLeave';
import type {EditorPageHandle} from './EditorPage';

/** Stores a picture and resolves to its path, or to null when cancelled. */
export type PictureThunk = AppThunk<Promise<string | null>>;

export interface NotesEditor {
  pageRef: RefObject<EditorPageHandle | null>;
  getHtml(): string;
  handleMessage(message: PageMessage): void;
  /** Focuses the editor, and applies `message` at the caret. */
  sendEdit(message: HostMessage): void;
  /** Keeps the current notes as a version. The editor can undo the replacement. */
  replaceContent(html: string): void;
  /** Resolves to the picture's name, or to null after showing any failure. */
  storePicture(thunk: PictureThunk): Promise<string | null>;
  blur(): void;
}

/** Connects the editor's page to the routine's stored notes. */
export function useNotesEditor(routineId: string): NotesEditor {
  const {t} = useTranslation();
  const store = useAppStore();
  const pageRef = useRef<EditorPageHandle>(null);
  const [draft] = useState(() => new NotesDraft(store, routineId));

  useEffect(() => () => draft.close(), [draft]);
  useFlushOnLeave(draft);

  function sendMessage(message: HostMessage): void {
    pageRef.current?.sendMessage(message);
  }

  async function storePicture(thunk: PictureThunk): Promise<string | null> {
    try {
      const path = await store.dispatch(thunk);
      if (path === null) {
        return null;
      }
      const name = getFileName(path);
      draft.retainPictures([name]);
      if (!pageRef.current) {
        // The screen closed meanwhile, and closing again deletes the unused file.
        draft.close();
      }
      return name;
    } catch (error) {
      showToast('error', describeMediaError(error, t));
      return null;
    }
  }

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'document':
        draft.setDocument(message.html, message.revision);
        break;
      case 'change':
        if (!draft.applySplice(message.splice, message.revision)) {
          sendMessage({type: 'requestDocument'});
        }
        break;
      case 'storePicture':
        storePicture(writeMediaFile(message.jpegBase64, 'jpg')).then(name =>
          sendMessage({
            type: 'pictureStored',
            requestId: message.requestId,
            name,
          }),
        );
        break;
      case 'problem':
        showToast('error', t(`workbook.notes.${message.problem}`));
        break;
    }
    // The keyboard commits its last word late, when timers no longer run.
    if (AppState.currentState === 'background') {
      draft.flush();
    }
  }

  return {
    pageRef,
    handleMessage,
    storePicture,
    getHtml: () => draft.getHtml(),
    blur: () => sendMessage({type: 'blur'}),
    sendEdit(message) {
      pageRef.current?.requestFocus();
      sendMessage(message);
    },
    replaceContent(html) {
      draft.saveVersion();
      sendMessage({type: 'replaceContent', html});
    },
  };
}
