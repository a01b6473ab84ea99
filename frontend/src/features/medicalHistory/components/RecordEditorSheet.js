/**
 * How one kind of record is edited.
 * @typedef {object} EditorConfig
 * @property {string} textPrefix The catalogue key that holds the editor's titles and messages.
 * @property {string} collection The path segment after `/patients/{id}`.
 * @property {import('@/services/apiTypes').RecordType} recordType
 * @property {import('yup').Schema} schema
 * @property {(record?: object) => object} getFormValues
 * @property {(values: object) => object} [toRequest] By default the parsed values are the request.
 * @property {Function} Fields A component that takes `form` and `dob`.
 */
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, FormSheet, Row } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useDeleteRecordMutation, useSaveRecordMutation } from '../api/recordMutations';

/** `open(record)` edits a saved record. Without an `id`, `record` presets the form of a new one. */
export function useRecordEditor() {
  const [state, setState] = useState({ isOpen: false, openCount: 0 });
  return {
    ...state,
    open: (record) =>
      setState(({ openCount }) => ({ isOpen: true, openCount: openCount + 1, record })),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
}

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
  const deleteRecord = useDeleteRecordMutation(config, patientId);
  const form = useValidatedForm({
    schema,
    defaultValues: getFormValues(editor.record),
    async onSubmit(values) {
      await saveRecord.mutateAsync(toRequest ? toRequest(values) : values);
      editor.close();
      showToast(t(`${textPrefix}.saved`));
    },
  });

  function closeIfDeleted() {
    if (!deleteRecord.isSuccess) return;
    editor.close();
    showToast(t(`${textPrefix}.deleted`));
  }

  const footer = (
    <Row gap="sm">
      {Boolean(recordId) && (
        <Button
          variant="danger"
          size="large"
          icon={Trash}
          label={t('actions.delete')}
          onPress={confirmation.open}
          fill
        />
      )}
      <Button
        size="large"
        label={t('actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        fill
      />
    </Row>
  );
  return (
    <FormSheet
      title={t(`${textPrefix}.${recordId ? 'edit' : 'add'}`)}
      isOpen={editor.isOpen}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={editor.close}
      footer={footer}
    >
      <Fields form={form} dob={dob} />
      <ConfirmSheet
        title={t(`${textPrefix}.deleteTitle`)}
        message={t(`${textPrefix}.deleteMessage`)}
        confirmLabel={t('actions.delete')}
        isOpen={confirmation.isOpen}
        isLoading={deleteRecord.isPending}
        onConfirm={() => deleteRecord.mutate(recordId, { onSuccess: confirmation.close })}
        onClose={confirmation.close}
        onClosed={closeIfDeleted}
      />
    </FormSheet>
  );
}
