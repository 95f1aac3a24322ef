import type { Page } from '@playwright/test';

import type { TestAccount } from '../../frontend/dev/fakes/identity';
import type { RunnerProfile } from './profiles';

export interface ScreenState {
  name: string;
  /** Appears in the open sheet, or else on the page, once the state is reached. */
  text: string | RegExp;
  /** Starts from the previous state of the group, or from a fresh install. */
  enter(page: Page, profile: RunnerProfile, account: TestAccount): Promise<unknown>;
}

/** States that are visited in order on one device. */
export interface StateGroup {
  name: string;
  /** The group signs in, so it runs on the real clock. */
  usesBackend?: boolean;
  states: ScreenState[];
}
