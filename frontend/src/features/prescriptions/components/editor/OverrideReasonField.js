import { useTranslation } from 'react-i18next';

import { Chip, Row, Stack, TextField } from '@/components';

import { MAX_REASON_LENGTH } from '../../prescriptionForm';

const COMMON_REASONS = ['tolerated', 'monitoring', 'noAlternative'];

export function OverrideReasonField({ form }) {
  const { t } = useTranslation('prescriptions');

  function selectReason(reason) {
    form.setValue('overrideReason', reason, { shouldDirty: true });
    form.clearErrors('overrideReason');
  }

  return (
    <Stack gap="sm">
      <TextField
        form={form}
        name="overrideReason"
        label={t('alerts.reason')}
        hint={t('alerts.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
      <Row gap="sm" wrap>
        {COMMON_REASONS.map((key) => t(`alerts.reasons.${key}`)).map((reason) => (
          <Chip key={reason} label={reason} onPress={() => selectReason(reason)} />
        ))}
      </Row>
    </Stack>
  );
}
