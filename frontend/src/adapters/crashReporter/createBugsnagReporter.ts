import Bugsnag, { type Event, type NotifiableError } from '@bugsnag/expo';

import type { CrashReporter } from './types';

/** Leaves the error classes and stack traces. A message can hold a distance or a time. */
function removePersonalData(event: Event): void {
  for (const error of event.errors) error.errorMessage = '[REDACTED]';
  event.setUser();
  delete event.device.id;
}

/** Also reports uncaught errors and rejections. With an empty `apiKey`, Bugsnag never starts. */
export function createBugsnagReporter(apiKey: string): CrashReporter {
  if (!apiKey) return { reportError: (error) => console.error(error) };

  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onBreadcrumb: () => false,
    // Bugsnag copies a thrown value that is not an Error into the metadata.
    redactedKeys: [/.*/],
    onError: removePersonalData,
  });
  return { reportError: (error) => client.notify(error as NotifiableError) };
}
