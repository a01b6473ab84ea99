import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { SEVERITIES } from '@/features/drugs/severities';
import { useDisclosure } from '@/hooks/useDisclosure';

import { OverrideReasonField } from './OverrideReasonField';
import { useSafetyCheck } from './SafetyCheckProvider';

function describeAlert({ kind, severity, substance, isCurrentMedication, note }, t) {
  switch (kind) {
    case 'allergy':
      return {
        title: t('alerts.allergy', { substance }),
        message: t(`alerts.allergyMessages.${severity}`),
      };
    case 'duplicate':
      return {
        title: t('alerts.duplicate', { substance }),
        message: t(isCurrentMedication ? 'alerts.duplicateOfCurrent' : 'alerts.duplicateOfItem'),
      };
    default:
      return {
        title: t(`alerts.interactions.${severity}`, { substance }),
        message: note,
      };
  }
}

/** With `canOverride`, the first major alert offers the field for the reason. */
export function ItemAlerts({ form, index, canOverride }) {
  const { t } = useTranslation('prescriptions');
  const reasonField = useDisclosure();
  const drug = useWatch({ control: form.control, name: `items.${index}.drug` });
  const checkedItem = useSafetyCheck().result?.items[index];
  // The result can be for an earlier name while the next check runs.
  if (!checkedItem?.drug || !drug?.trim().startsWith(checkedItem.drug)) return null;

  const { alerts, isKnown } = checkedItem;
  const needsReason = canOverride && alerts[0]?.severity === 'major';
  const overrideAction = needsReason &&
    !reasonField.isOpen && { label: t('alerts.override'), onPress: reasonField.open };
  return (
    <>
      {alerts.map((alert, alertIndex) => (
        <Notice
          key={alertIndex}
          action={alertIndex === 0 && overrideAction}
          {...SEVERITIES[alert.severity]}
          {...describeAlert(alert, t)}
        />
      ))}
      {!isKnown && checkedItem.drug === drug.trim() && (
        <Notice tone="neutral" icon={CircleQuestionMark} message={t('alerts.unknownDrug')} />
      )}
      {needsReason && reasonField.isOpen && <OverrideReasonField form={form} />}
    </>
  );
}
