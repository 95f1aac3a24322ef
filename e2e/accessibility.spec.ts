import { AxeBuilder } from '@axe-core/playwright';

import { declareCatalogueTests } from './catalogue';
import { PROFILES } from './catalogue/profiles';
import { expect, test } from './support/fixtures';

/** These rules check a web page's structure and its Tab order, and a phone app has neither. */
const WEB_ONLY_RULES = [
  // VoiceOver and TalkBack have no landmarks or heading levels, and a native modal has no name.
  'landmark-one-main',
  'region',
  'page-has-heading-one',
  'aria-dialog-name',
  // They scroll by gesture, and never focus a hidden view.
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

test.describe('axe finds no violation in', () => {
  declareCatalogueTests(PROFILES['5k-km'], async (page, stateName) => {
    // The app has no frames, and legacy mode does not open a second page for each analysis.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .disableRules(WEB_ONLY_RULES)
      .analyze();

    const summaries = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
    expect.soft(summaries, stateName).toEqual([]);
  });
});
