import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListCard, Notice, QueryList, SkeletonList, TextField } from '@/components';
import { RecordEditorSheet } from '@/features/medicalHistory/components/RecordEditorSheet';
import { useCanEditRecord } from '@/features/medicalHistory/useCanEditRecord';
import { showToast } from '@/services/toasts';
import { createTextSchema, yup } from '@/utils/schemas';

import { useAttachPatientFileMutation, usePatientFilesQuery } from '../api/fileQueries';
import { MAX_LABEL_LENGTH } from '../fileContent';
import { FilePicker } from './FilePicker';
import { FileRow } from './FileRow';
import { UploadRow } from './UploadRow';

const MAX_FILES_PER_PICK = 10;

function FileNameField({ form }) {
  const { t } = useTranslation('files');
  return (
    <TextField
      form={form}
      name="label"
      label={t('name')}
      returnKeyType="done"
      onSubmitEditing={form.submit}
    />
  );
}

const EDITOR_CONFIG = {
  textPrefix: 'files:editor',
  collection: 'files',
  recordType: 'file',
  schema: yup.object({ label: createTextSchema(MAX_LABEL_LENGTH).required() }),
  getFormValues: ({ label }) => ({ label }),
  Fields: FileNameField,
};

/** `picker` is a `useDisclosure`, and `uploader` a `useUploads`. */
export function PatientFileList({ patientId, editor, picker, uploader }) {
  const { t } = useTranslation('files');
  const query = usePatientFilesQuery(patientId);
  const attachFile = useAttachPatientFileMutation();
  const [isPreparing, setIsPreparing] = useState(false);
  const [rejection, setRejection] = useState(null);
  const uploads = uploader.uploads.filter((upload) => upload.patientId === patientId);

  function updatePreparing(isNowPreparing) {
    setIsPreparing(isNowPreparing);
    if (isNowPreparing) setRejection(null);
  }

  async function addToRecord(file) {
    await attachFile.mutateAsync({ patientId, fileId: file.id });
    showToast(t('added'));
  }

  const isAdding = isPreparing || uploads.length > 0;
  const header = (rejection !== null || isAdding) && (
    <>
      {rejection !== null && (
        <Notice tone="danger" message={rejection} onDismiss={() => setRejection(null)} />
      )}
      {uploads.map((upload) => (
        <ListCard key={upload.pickedFile.id}>
          <UploadRow
            upload={upload}
            onRetry={uploader.startUpload}
            onRemove={uploader.removeUpload}
          />
        </ListCard>
      ))}
      {isPreparing && <SkeletonList count={1} />}
    </>
  );
  return (
    <>
      <QueryList
        query={query}
        header={header}
        emptyState={{
          icon: FolderHeart,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('addFile'), onPress: picker.open },
        }}
        renderItem={(file) => <PatientFileCard file={file} onEdit={editor.open} />}
        {...(isAdding && { ListEmptyComponent: null })}
      />
      <FilePicker
        isOpen={picker.isOpen}
        maxCount={MAX_FILES_PER_PICK}
        onClose={picker.close}
        onPick={(pickedFile) =>
          uploader.startUpload({ pickedFile, patientId, onUploaded: addToRecord })
        }
        onReject={setRejection}
        onPreparingChange={updatePreparing}
      />
      <RecordEditorSheet editor={editor} config={EDITOR_CONFIG} patientId={patientId} />
    </>
  );
}

function PatientFileCard({ file, onEdit }) {
  const { t } = useTranslation('files');
  const canEdit = useCanEditRecord(file.uploaderId);
  const editButton = (
    <IconButton
      icon={Pencil}
      variant="plain"
      isFlush
      label={t('editFile', { name: file.label })}
      onPress={() => onEdit(file)}
    />
  );
  return (
    <ListCard>
      <FileRow file={file} trailing={canEdit && editButton} />
    </ListCard>
  );
}
