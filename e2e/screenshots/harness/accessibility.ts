import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const FAILING_IMPACTS = ["serious", "critical"];

const INAPPLICABLE_RULES = [
  // It asks that a keyboard can focus each scroller. A phone scrolls by touch or screen-reader gesture.
  "scrollable-region-focusable"
];

/** Runs every applicable rule, or only `ruleIds`. */
export async function expectAccessible(page, ruleIds?) {
  // The default mode opens a second page for cross-origin frames, of which the app has none.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await (
    ruleIds ? builder.withRules(ruleIds) : builder.disableRules(INAPPLICABLE_RULES)
  ).analyze();
  const failures = violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(failures, "serious and critical accessibility violations").toEqual([]);
}
