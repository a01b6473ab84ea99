import { useEffect, useEffectEvent, useState } from 'react';

import { useNow } from '@/hooks/useNow';
import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { invalidateRecordTypes } from '@/services/queryClient';
import { showToast } from '@/services/toasts';
import { getNow } from '@/utils/clock';

import { usePaymentQuery } from './api/paymentQueries';
import { getCheckoutState, POLL_INTERVAL_MS, shouldPoll } from './checkoutState';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Opens a new payment's checkout page, and follows the payment to its outcome. */
export function useCheckout(paymentId) {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const [pollStartedAt, setPollStartedAt] = useState(getNow);
  const query = usePaymentQuery(paymentId, {
    staleTime: 0,
    refetchInterval: ({ state }) => shouldPoll(state.data, pollStartedAt, now) && POLL_INTERVAL_MS,
  });
  // A cached `pending` can be out of date, and must not open the wallet.
  const { status, checkoutUrl } = (query.isFetchedAfterMount && query.data) || {};

  function restartPolling() {
    setPollStartedAt(getNow());
    query.refetch();
  }

  // The payer may spend the whole polling period in the browser.
  const handleBrowserClosed = useEffectEvent(restartPolling);

  useEffect(() => {
    const { checkoutBrowser } = getAdapters();
    if (status === 'pending') {
      checkoutBrowser.openCheckout(checkoutUrl).then(
        () => handleBrowserClosed(),
        () => showToast(i18n.t('payments:checkout.browserFailed'), 'danger'),
      );
    } else if (status) {
      // After the expiry the payer may be about to approve, and a late payment can still count.
      if (status !== 'expired') checkoutBrowser.closeCheckout();
      invalidateRecordTypes(['appointment', 'subscription', 'payment']);
    }
  }, [status, checkoutUrl]);

  const state = query.data && getCheckoutState(query.data, pollStartedAt, now);
  return { query, state, now, restartPolling };
}
