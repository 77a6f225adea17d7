import {DomUtils, type parseDocument} from 'htmlparser2';

export type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
export type HtmlElement = ReturnType<typeof DomUtils.findAll>[number];
export type CssDeclarations = Record<string, string | undefined>;

const CLASS_RULE = /\.([\w-]+)\s*\{([^{}]*)\}/g;

function parseDeclarations(css: string): CssDeclarations {
  return Object.fromEntries(
    css
      .toLowerCase()
      .split(';')
      .map(declaration => declaration.split(':').map(part => part.trim())),
  );
}

/** Reads inline styles, and the one-class rules that Notes and Word write. */
export function createCssReader(
  nodes: HtmlNode[],
): (element: HtmlElement) => CssDeclarations {
  const styleSheet = DomUtils.textContent(
    DomUtils.getElementsByTagName('style', nodes),
  );
  const rulesByClass = new Map(
    Array.from(styleSheet.matchAll(CLASS_RULE), match => [match[1], match[2]]),
  );
  return ({attribs}) =>
    parseDeclarations(
      [rulesByClass.get(attribs.class), attribs.style].join(';'),
    );
}
