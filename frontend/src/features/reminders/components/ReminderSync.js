import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/features/notifications/notificationPermission';
import { useCurrentUser } from '@/services/currentUser';
import { usePreferences } from '@/services/preferences';
import { showToast } from '@/services/toasts';

import { hasReminders, useRemindersQuery } from '../api/reminderQueries';
import { reconcileReminders } from '../reconciliation';

function ReminderReconciler({ userId }) {
  const { t } = useTranslation('reminders');
  const { data } = useRemindersQuery();
  const permission = useNotificationPermission();
  const preferences = usePreferences();

  useEffect(() => {
    if (!data) return undefined;
    const runReconciliation = () =>
      reconcileReminders(userId, data).catch(() => showToast(t('schedulingFailed'), 'danger'));
    runReconciliation();
    return focusManager.subscribe((isFocused) => isFocused && runReconciliation());
  }, [userId, data, permission, preferences, t]);

  return null;
}

/** Reconciles at launch, on foreground, and when the reminders or a setting change. */
export function ReminderSync() {
  const user = useCurrentUser();
  return hasReminders(user) ? <ReminderReconciler userId={user.id} /> : null;
}
