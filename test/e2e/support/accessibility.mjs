import { AxeBuilder } from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// A phone's screen reader scrolls a list without keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

// WCAG 2.5.8 exempts map pins, whose position is essential: a control may cover part of one.
const isExempt = (ruleId, node) =>
  ruleId === 'target-size' && /^<button [^>]*class="(pin|cluster)"/.test(node.html);

/** Returns one line for each element of the app that violates a WCAG AA rule. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .exclude('#system-overlay')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(node => !isExempt(id, node))
      .map(node => `${id}: ${node.html} ${node.failureSummary}`.replace(/\s+/g, ' ')),
  );
}
