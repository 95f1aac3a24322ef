import { AxeBuilder } from '@axe-core/playwright';

import { declareCatalogueTests } from './catalogue';
import { PROFILES } from './catalogue/profiles';
import { expect, test } from './support/fixtures';

test.describe('axe finds no violation in', () => {
  declareCatalogueTests(PROFILES['5k-km'], async (page, stateName) => {
    // The app has no frames, and legacy mode does not open a second page for each analysis.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

    const summaries = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
    expect.soft(summaries, stateName).toEqual([]);
  });
});
