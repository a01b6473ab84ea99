/**
 * How one kind of record is edited.
 * @typedef {object} EditorConfig
 * @property {string} textPrefix The catalogue key that holds the editor's titles and messages.
 * @property {string} collection The path segment after `/patients/{id}`.
 * @property {import('@/services/apiTypes').RecordType} recordType
 * @property {import('yup').Schema} schema
 * @property {(record?: object) => object} getFormValues
 * @property {(values: object) => object} [toRequest] By default the parsed values are the request.
 * @property {(record: object) => void} [onSaved] Receives the server's reply.
 * @property {Function} Fields A component that takes `form` and `dob`.
 */
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, Row, SubmitButton } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { DeleteRecordSheet } from './DeleteRecordSheet';
import { useDeleteRecordMutation, useSaveRecordMutation } from '../api/recordMutations';

/** Adds, edits or deletes the record that `editor` has open. Each opening starts a new form. */
export function RecordEditorSheet({ editor, ...props }) {
  // Sections share one editor, so an opening from before this mount was for another kind of record.
  const [openCountAtMount] = useState(editor.openCount);
  if (editor.openCount === openCountAtMount) return null;
  return <RecordForm key={editor.openCount} editor={editor} {...props} />;
}

/** @param {{ config: EditorConfig }} props */
function RecordForm({ editor, config, patientId, dob }) {
  const { t } = useTranslation();
  const { textPrefix, schema, getFormValues, toRequest, Fields } = config;
  const recordId = editor.record?.id;
  const confirmation = useDisclosure();
  const saveRecord = useSaveRecordMutation(config, patientId, recordId);
  const deleteRecord = useDeleteRecordMutation(config, patientId, recordId);
  const form = useValidatedForm({
    schema,
    defaultValues: getFormValues(editor.record),
    async onSubmit(values) {
      await saveRecord.mutateAsync(toRequest ? toRequest(values) : values);
      editor.close();
      showToast(t(`${textPrefix}.saved`));
    },
  });

  const footer = (
    <Row gap="sm" wrap>
      {Boolean(recordId) && (
        <Button
          variant="danger"
          size="large"
          icon={Trash2}
          label={t('actions.delete')}
          onPress={confirmation.open}
          fill
        />
      )}
      <SubmitButton form={form} size="large" fill />
    </Row>
  );
  return (
    <FormSheet
      title={t(`${textPrefix}.${recordId ? 'edit' : 'add'}`)}
      isOpen={editor.isOpen}
      form={form}
      onClose={editor.close}
      footer={footer}
    >
      <Fields form={form} dob={dob} />
      <DeleteRecordSheet
        textPrefix={textPrefix}
        mutation={deleteRecord}
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onDeleted={editor.close}
      />
    </FormSheet>
  );
}
