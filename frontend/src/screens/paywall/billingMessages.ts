import type { PurchaseOutcome, RestoreOutcome } from '../../store/billing/thunks';
import type { ToastMessage } from '../../store/toast/slice';

export const BILLING_MESSAGES: Record<PurchaseOutcome | RestoreOutcome, ToastMessage> = {
  purchased: { tone: 'success', text: 'Pro is unlocked. Enjoy your 12 weeks.' },
  restored: { tone: 'success', text: 'Your Pro subscription is restored.' },
  cancelled: { tone: 'info', text: "Purchase cancelled. You haven't been charged." },
  notFound: {
    tone: 'info',
    text: 'No active subscription found. Check that this phone uses the store account you subscribed with.',
  },
  refused: {
    tone: 'error',
    text: 'The store declined the purchase. Check your payment method, then try again.',
  },
  failed: { tone: 'error', text: "Couldn't reach the store. Check your connection and try again." },
};
