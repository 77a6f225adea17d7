import {DOMSerializer, type Node} from '@tiptap/pm/model';
import {cleanWorkbookHtml} from '../src/domain/workbook/cleanWorkbookHtml';
import {findChangedRange} from '../src/domain/workbook/notes/findChangedRange';
import {getByteLength} from '../src/domain/workbook/notes/markup';
import type {HtmlSplice} from '../src/domain/workbook/notes/messages';

// An edit shares every untouched node with the previous document, so caching by
// node means that a keystroke serializes only its own paragraph.
const htmlCache = new WeakMap<Node, string>();

/** A list, list item or quote. */
function isContainer(node: Node): boolean {
  return !node.isTextblock && !node.isLeaf;
}

/** A container's tags without its children, or any other block in full. */
function getOwnHtml(node: Node): string {
  let html = htmlCache.get(node);
  if (html === undefined) {
    const serializer = DOMSerializer.fromSchema(node.type.schema);
    const element = serializer.serializeNode(
      isContainer(node) ? node.copy() : node,
    );
    html = cleanWorkbookHtml((element as Element).outerHTML);
    htmlCache.set(node, html);
  }
  return html;
}

function getOpenTagLength(container: Node): number {
  return getOwnHtml(container).indexOf('>') + 1;
}

function serializeBlock(node: Node): string {
  const html = getOwnHtml(node);
  if (!isContainer(node)) {
    return html;
  }
  const contentOffset = getOpenTagLength(node);
  return (
    html.slice(0, contentOffset) +
    serializeBlocks(node.children) +
    html.slice(contentOffset)
  );
}

export function serializeBlocks(nodes: readonly Node[]): string {
  return nodes.map(serializeBlock).join('');
}

type BlockMeasurer = (nodes: readonly Node[]) => number;

/** The result equals `measureHtml(serializeBlocks(nodes))`, cached by node. */
function createBlockMeasurer(
  measureHtml: (html: string) => number,
): BlockMeasurer {
  const sizeCache = new WeakMap<Node, number>();

  function measureBlock(node: Node): number {
    let size = sizeCache.get(node);
    if (size === undefined) {
      const contentSize = isContainer(node) ? measureBlocks(node.children) : 0;
      size = measureHtml(getOwnHtml(node)) + contentSize;
      sizeCache.set(node, size);
    }
    return size;
  }

  function measureBlocks(nodes: readonly Node[]): number {
    return nodes.reduce((total, node) => total + measureBlock(node), 0);
  }

  return measureBlocks;
}

const countHtmlCharacters = createBlockMeasurer(html => html.length);
export const countHtmlBytes = createBlockMeasurer(getByteLength);

/** The splice that turns the HTML of `oldNodes`, at `offset`, into that of `newNodes`. */
export function diffBlocks(
  oldNodes: readonly Node[],
  newNodes: readonly Node[],
  offset = 0,
): HtmlSplice {
  const {start, oldEnd, newEnd} = findChangedRange(oldNodes, newNodes);
  const removed = oldNodes.slice(start, oldEnd);
  const added = newNodes.slice(start, newEnd);
  const from = offset + countHtmlCharacters(oldNodes.slice(0, start));

  const isWithinOneContainer =
    removed.length === 1 &&
    added.length === 1 &&
    isContainer(added[0]) &&
    added[0].sameMarkup(removed[0]);
  return isWithinOneContainer
    ? diffBlocks(
        removed[0].children,
        added[0].children,
        from + getOpenTagLength(added[0]),
      )
    : {
        from,
        to: from + countHtmlCharacters(removed),
        html: serializeBlocks(added),
      };
}
