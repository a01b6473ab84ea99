import { useTranslation } from 'react-i18next';

import { NumberField, Row } from '@/components';

export function FeetAndInchesFields({ form, nextField }) {
  const { t } = useTranslation('vitals');
  return (
    <Row align="flex-start">
      <NumberField
        form={form}
        name="feet"
        label={t('fields.feet')}
        unit="ft"
        nextField="inches"
        fill
      />
      <NumberField
        form={form}
        name="inches"
        label={t('fields.inches')}
        unit="in"
        nextField={nextField}
        fill
      />
    </Row>
  );
}
