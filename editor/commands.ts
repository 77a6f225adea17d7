import {findParentNode, type ChainedCommands, type Editor} from '@tiptap/core';
import type {
  CommandName,
  EditorStatus,
} from '../src/domain/workbook/notes/messages';

interface Command {
  extendChain(chain: ChainedCommands, editor: Editor): ChainedCommands;
  /** Present for a toggle. Any other command is disabled when it cannot run. */
  isActive?(editor: Editor): boolean;
}

const findList = findParentNode(node => node.type.isInGroup('list'));

/** The innermost list around the selection. */
function getListType(editor: Editor): string | undefined {
  return findList(editor.state.selection)?.node.type.name;
}

function getItemType(editor: Editor): string {
  return getListType(editor) === 'taskList' ? 'taskItem' : 'listItem';
}

function createMarkCommand(markName: string): Command {
  return {
    extendChain: chain => chain.toggleMark(markName),
    isActive: editor => editor.isActive(markName),
  };
}

function createHeadingCommand(level: 1 | 2 | 3): Command {
  return {
    extendChain: chain => chain.toggleHeading({level}),
    isActive: editor => editor.isActive('heading', {level}),
  };
}

function createListCommand(listType: string, itemType: string): Command {
  return {
    extendChain: chain => chain.toggleList(listType, itemType),
    isActive: editor => getListType(editor) === listType,
  };
}

const COMMANDS: Record<CommandName, Command> = {
  bold: createMarkCommand('bold'),
  italic: createMarkCommand('italic'),
  underline: createMarkCommand('underline'),
  highlight: createMarkCommand('highlight'),
  title: createHeadingCommand(1),
  heading: createHeadingCommand(2),
  subheading: createHeadingCommand(3),
  bulletList: createListCommand('bulletList', 'listItem'),
  orderedList: createListCommand('orderedList', 'listItem'),
  taskList: createListCommand('taskList', 'taskItem'),
  indent: {
    extendChain: (chain, editor) => chain.sinkListItem(getItemType(editor)),
  },
  outdent: {
    extendChain: (chain, editor) => chain.liftListItem(getItemType(editor)),
  },
  quote: {
    extendChain: chain => chain.toggleBlockquote(),
    isActive: editor => editor.isActive('blockquote'),
  },
  undo: {extendChain: chain => chain.undo()},
  redo: {extendChain: chain => chain.redo()},
};

const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

export function runCommand(editor: Editor, name: CommandName): void {
  COMMANDS[name].extendChain(editor.chain(), editor).run();
}

export function getEditorStatus(editor: Editor): EditorStatus {
  const {doc} = editor.state;
  return {
    activeCommands: COMMAND_NAMES.filter(name =>
      COMMANDS[name].isActive?.(editor),
    ),
    disabledCommands: COMMAND_NAMES.filter(name => {
      const {extendChain, isActive} = COMMANDS[name];
      return !isActive && !extendChain(editor.can().chain(), editor).run();
    }),
    isEmpty:
      doc.childCount === 1 &&
      doc.child(0).isTextblock &&
      doc.child(0).childCount === 0,
  };
}
