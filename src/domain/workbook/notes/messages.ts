import type {Chip, ChipReference} from './markup';

// The app and the editor's page exchange these as JSON. The handshake is
// `ready`, `load`, `document`; after it the page reports each edit as `change`.

export type CommandName =
  | 'bold'
  | 'italic'
  | 'underline'
  | 'highlight'
  | 'title'
  | 'heading'
  | 'subheading'
  | 'bulletList'
  | 'orderedList'
  | 'taskList'
  | 'indent'
  | 'outdent'
  | 'quote'
  | 'undo'
  | 'redo';

export interface EditorStatus {
  activeCommands: CommandName[];
  disabledCommands: CommandName[];
  isEmpty: boolean;
}

export interface EditorOptions {
  html: string;
  isEditable: boolean;
  strings: {label: string; placeholder: string; pictureMissing: string};
}

/** Replaces the characters from `from` up to `to` of the notes' HTML. */
export interface HtmlSplice {
  from: number;
  to: number;
  html: string;
}

export type HostMessage =
  | {type: 'load'; options: EditorOptions}
  | {type: 'setAppearance'; cssVariables: Record<string, string>}
  | {type: 'requestDocument'}
  | {type: 'runCommand'; name: CommandName}
  | {type: 'insertChip'; chip: Chip}
  | {type: 'insertPicture'; name: string; alt: string}
  | {type: 'replaceContent'; html: string}
  | {type: 'focus'}
  | {type: 'blur'}
  /** A null label marks a chip whose note or move was deleted. */
  | {type: 'chipLabels'; labelsById: Record<string, string | null>}
  | {type: 'picture'; name: string; dataUri: string | null}
  | {type: 'pictureStored'; requestId: number; name: string | null};

export type PageMessage =
  | {type: 'ready'}
  /** `revision` counts the edits since `load`. */
  | {type: 'document'; html: string; revision: number}
  | {type: 'change'; splice: HtmlSplice; revision: number}
  | {type: 'status'; status: EditorStatus}
  | {type: 'chipPress'; chip: ChipReference}
  | {type: 'subscribeToChips'; chips: ChipReference[]}
  | {type: 'requestPicture'; name: string}
  | {type: 'storePicture'; requestId: number; jpegBase64: string}
  | {type: 'problem'; problem: 'tooLarge' | 'pictureNotPasted'};
