import axe from 'axe-core';

/** Lists axe's serious and critical findings as "rule: element" strings. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(
    'axe.run({iframes: false, resultTypes: ["violations"]})',
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}
