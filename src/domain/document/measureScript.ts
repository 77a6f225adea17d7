import {TEXT_CLASS} from './textBlock';

/**
 * Runs in the measuring page, and posts a `DocumentMeasurement` as JSON. It is
 * a string because Hermes keeps no function source.
 */
export const MEASURE_SCRIPT = `
const segmenter = new Intl.Segmenter();

function listGraphemes(element) {
  const graphemes = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let nodeOffset = 0;
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const {index, segment} of segmenter.segment(node.data)) {
      graphemes.push({node, index, length: segment.length, offset: nodeOffset + index});
    }
    nodeOffset += node.length;
  }
  return graphemes;
}

const range = document.createRange();

function getBottomPx({node, index, length}) {
  range.setStart(node, index);
  range.setEnd(node, index + length);
  return range.getBoundingClientRect().bottom;
}

function findFirstIndexBelow(graphemes, thresholdPx) {
  let lowIndex = 0;
  let highIndex = graphemes.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getBottomPx(graphemes[middleIndex]) > thresholdPx) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

function measureLines(element) {
  const {top, height} = element.getBoundingClientRect();
  const {lineHeight, direction} = getComputedStyle(element);
  const lineCount = Math.round(height / parseFloat(lineHeight));
  const lineHeightPx = height / lineCount;
  const graphemes = listGraphemes(element);
  const lineOffsets = [0];
  for (let lineIndex = 1; lineIndex < lineCount; lineIndex += 1) {
    const lineMiddlePx = top + (lineIndex + 0.5) * lineHeightPx;
    lineOffsets.push(graphemes[findFirstIndexBelow(graphemes, lineMiddlePx)].offset);
  }
  return {lineOffsets, lineHeightPx, direction};
}

function getHeightPx(element) {
  return Math.ceil(element.getBoundingClientRect().height);
}

function measureBlock(block) {
  const textElement = block.querySelector('.${TEXT_CLASS}');
  const lines = textElement
    ? measureLines(textElement)
    : {lineOffsets: [], lineHeightPx: 0, direction: 'auto'};
  return {heightPx: getHeightPx(block), ...lines};
}

window.addEventListener('load', async () => {
  await Promise.all(Array.from(document.fonts, font => font.load()));
  const message = JSON.stringify({
    frameHeightPx: getHeightPx(document.querySelector('header')) + getHeightPx(document.querySelector('footer')),
    blocks: Array.from(document.querySelectorAll('.block'), measureBlock),
  });
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(message);
  } else {
    window.parent.postMessage(message, '*');
  }
});
`;
