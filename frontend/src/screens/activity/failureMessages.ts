import type { ConnectOutcome, DisconnectOutcome } from '../../store/activity/thunks';

/** Null where there is nothing to explain. An ended session opens Sign-in by itself. */
export const FAILURE_MESSAGES: Record<ConnectOutcome | DisconnectOutcome, string | null> = {
  connected: null,
  disconnected: null,
  cancelled: null,
  sessionEnded: null,
  offline: "You're offline. Try again when you have a connection.",
  unreachable: "Couldn't reach the service. Try again in a few minutes.",
  proRequired: "We couldn't confirm your subscription. Tap Restore purchases, then try again.",
  scopeMissing: 'Twelve Out needs to see your activities. Try again, and leave that box ticked.',
  expired: 'That request has expired. Try again.',
  failed: 'Something went wrong. Try again.',
};
