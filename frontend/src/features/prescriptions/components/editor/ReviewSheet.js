import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailRow, Divider, Notice, Sheet, Text } from '@/components';
import { joinList } from '@/i18n/format';
import { getErrorMessage } from '@/services/apiError';

import { ItemAlerts } from './ItemAlerts';
import { ItemSummary } from './ItemSummary';
import { OverrideReasonField } from './OverrideReasonField';
import { RenewalGapNotice } from './RenewalGapNotice';
import { useSafetyCheck } from './SafetyCheckProvider';

/** `names` holds nulls when the doctor may no longer read the record. */
function UncheckedNotice({ title, names }) {
  const { t } = useTranslation('prescriptions');
  if (names.length === 0) return null;
  const message = names.includes(null) ? t('review.namesWithheld') : joinList(names);
  return <Notice tone="neutral" icon={CircleQuestionMark} title={title} message={message} />;
}

function SafetyCheckStatus() {
  const { t } = useTranslation('prescriptions');
  const { result, hasFailed, isRunning, rerunCheck } = useSafetyCheck();
  if (hasFailed) {
    return (
      <Notice
        tone="warning"
        message={t('review.checkFailed')}
        action={{ label: t('common:actions.retry'), onPress: rerunCheck }}
      />
    );
  }
  return (
    <>
      <UncheckedNotice
        title={t('review.uncheckedAllergies')}
        names={result?.uncheckedAllergies ?? []}
      />
      <UncheckedNotice
        title={t('review.uncheckedMedications')}
        names={result?.uncheckedMedications ?? []}
      />
      <Text variant="caption" color="secondary">
        {t(isRunning ? 'review.checking' : 'review.disclaimer')}
      </Text>
    </>
  );
}

/** @param {{ mode: 'issue' | 'edit', error: import('@/services/apiError').ApiError | null }} props */
export function ReviewSheet({
  form,
  mode,
  patientName,
  error,
  isEarlierAttemptSaved,
  onLoadLatestVersion,
  ...sheetProps
}) {
  const { t } = useTranslation('prescriptions');
  const { result, isRunning, rerunCheck } = useSafetyCheck();
  const hasMajorAlert = result?.items.some(({ alerts }) =>
    alerts.some((alert) => alert.severity === 'major'),
  );
  const { items, notes, refillCount } = form.getValues();
  const isStale = error?.code === 'stale_prescription_version';

  async function submitPrescription() {
    if (hasMajorAlert && form.getValues('overrideReason').trim() === '') {
      // The focus scrolls to the field, which a long prescription pushes out of view.
      const message = 'errors:override_reason_required';
      form.setError('overrideReason', { message }, { shouldFocus: true });
      return;
    }
    await form.submit();
    // The server found a conflict with a record that is newer than the displayed check.
    if (form.getFieldState('overrideReason').invalid && !hasMajorAlert) rerunCheck();
  }

  const footer = (
    <>
      {isEarlierAttemptSaved && <Notice tone="danger" message={t('review.earlierAttemptSaved')} />}
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={isStale && { label: t('review.loadLatest'), onPress: onLoadLatestVersion }}
        />
      )}
      <Button
        size="large"
        label={t(`editor.${mode}.confirm`)}
        isLoading={form.isSubmitting || isRunning}
        onPress={submitPrescription}
      />
    </>
  );
  return (
    <Sheet title={t('review.title', { name: patientName })} footer={footer} {...sheetProps}>
      {items.map((_, index) => (
        <Fragment key={index}>
          <ItemSummary form={form} index={index} />
          <ItemAlerts form={form} index={index} />
          <RenewalGapNotice form={form} index={index} />
          <Divider />
        </Fragment>
      ))}
      <DetailRow label={t('refills')} value={refillCount} />
      {notes.trim() !== '' && <DetailRow label={t('notes')} value={notes} />}
      {hasMajorAlert && <OverrideReasonField form={form} />}
      <SafetyCheckStatus />
    </Sheet>
  );
}
