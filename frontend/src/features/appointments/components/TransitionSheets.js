import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Notice } from '@/components';
import { formatMoney } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';

import { TransitionSheet } from './TransitionSheet';
import { isWithinDeadline } from '../appointmentRules';

const REPORT_REASONS = ['doctor_absent', 'connection_failed', 'other'];

function getCancellationTerms({ status, refundableUntil }, role, now) {
  if (status === 'requested') return { tone: 'info', key: 'unpaid' };
  if (role === 'doctor') return { tone: 'warning', key: 'doctor' };
  return isWithinDeadline(refundableUntil, now)
    ? { tone: 'success', key: 'refund' }
    : { tone: 'warning', key: 'noRefund' };
}

/**
 * The confirmation of each transition. `openTransition` names the one that shows, for as long as
 * `actions`, the result of `getAvailableActions`, allows it.
 */
export function TransitionSheets({ appointment, actions, now, openTransition, onClose }) {
  const { t } = useTranslation('appointments');
  const [reason, setReason] = useState(REPORT_REASONS[0]);
  const terms = getCancellationTerms(appointment, useCurrentUser().role, now);
  const buildProps = (transition, isAvailable) => ({
    appointment,
    transition,
    isOpen: openTransition === transition && isAvailable,
    onClose,
  });
  const reasonOptions = REPORT_REASONS.filter(
    (value) => value !== 'connection_failed' || appointment.mode === 'virtual',
  ).map((value) => ({ value, label: t(`report.reasons.${value}`) }));

  return (
    <>
      <TransitionSheet
        {...buildProps('cancel', actions.canCancel)}
        params={{ requiresRefund: terms.key !== 'noRefund' }}
      >
        {appointment.status !== 'cancelled' && (
          <Notice
            tone={terms.tone}
            message={t(`cancel.terms.${terms.key}`, { amount: formatMoney(appointment.feePkr) })}
          />
        )}
      </TransitionSheet>
      <TransitionSheet
        {...buildProps('complete', actions.canComplete)}
        message={t('complete.message')}
        isDestructive={false}
      />
      <TransitionSheet
        {...buildProps('no-show', actions.canMarkNoShow)}
        message={t('no-show.message')}
      />
      <TransitionSheet
        {...buildProps('report', actions.canReport)}
        message={t('report.message')}
        data={{ reason }}
        isDestructive={false}
      >
        <ChipGroup
          label={t('common:fields.reason')}
          options={reasonOptions}
          value={reason}
          onChange={setReason}
        />
      </TransitionSheet>
    </>
  );
}
