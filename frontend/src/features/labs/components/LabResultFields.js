import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateTimeField,
  Divider,
  Field,
  IconButton,
  NumberField,
  Row,
  Text,
  TextField,
} from '@/components';
import { FileAttachments } from '@/features/files/components/FileAttachments';
import { getToday } from '@/utils/dates';

import { EMPTY_VALUE_ROW, MAX_VALUE_COUNT } from '../labResultForm';
import { TestNameField } from './TestNameField';

function LabValueFields({ form, index, onRemove }) {
  const { t } = useTranslation('labs');
  const testName = useWatch({ control: form.control, name: 'testName' });
  const path = `resultValues.${index}`;
  const number = index + 1;
  return (
    <>
      <Divider />
      <Row>
        <Text variant="bodyStrong" fill>
          {t('fields.valueTitle', { number })}
        </Text>
        <IconButton icon={X} label={t('fields.removeValue', { number })} onPress={onRemove} />
      </Row>
      <TextField
        form={form}
        name={`${path}.name`}
        label={t('fields.valueName')}
        placeholder={testName}
        autoCorrect={false}
        nextField={`${path}.value`}
      />
      <Row align="flex-start">
        <TextField
          form={form}
          name={`${path}.value`}
          label={t('fields.value')}
          autoCorrect={false}
          nextField={`${path}.unit`}
          dependentField="files"
          fill
        />
        <TextField
          form={form}
          name={`${path}.unit`}
          label={t('fields.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          nextField={`${path}.low`}
          fill
        />
      </Row>
      <Row align="flex-start">
        <NumberField
          form={form}
          name={`${path}.low`}
          label={t('fields.low')}
          isSigned
          placeholder={t('common:fields.optional')}
          nextField={`${path}.high`}
          dependentField={`${path}.high`}
          fill
        />
        <NumberField
          form={form}
          name={`${path}.high`}
          label={t('fields.high')}
          isSigned
          placeholder={t('common:fields.optional')}
          fill
        />
      </Row>
    </>
  );
}

/** The fields of `labResultSchema`. A doctor's order has a fixed name (`isNameFixed`). */
export function LabResultFields({ form, isNameFixed, onBusyChange }) {
  const { t } = useTranslation('labs');
  const { control } = form;
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'resultValues' });
  const { field: files, fieldState } = useController({ control, name: 'files' });
  return (
    <>
      {!isNameFixed && <TestNameField form={form} />}
      <DateTimeField
        form={form}
        name="testedOn"
        label={t('fields.testedOn')}
        maximumDate={getToday()}
      />
      <Field label={t('fields.report')} hint={t('fields.reportHint')} error={fieldState.error}>
        <FileAttachments
          label={t(files.value.length > 0 ? 'fields.attachPage' : 'fields.attachReport')}
          value={files.value}
          onChange={files.onChange}
          onBusyChange={onBusyChange}
        />
      </Field>
      {rows.map((row, index) => (
        <LabValueFields key={row.id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      {rows.length < MAX_VALUE_COUNT && (
        <Button
          variant="neutral"
          icon={Plus}
          label={t('fields.addValue')}
          onPress={() => append(EMPTY_VALUE_ROW)}
        />
      )}
    </>
  );
}
