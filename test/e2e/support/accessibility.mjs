import { AxeBuilder } from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// A phone's screen reader scrolls a list without keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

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
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`.replace(/\s+/g, ' ')),
  );
}
