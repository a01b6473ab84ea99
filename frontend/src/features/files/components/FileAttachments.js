import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListCard, Notice, Stack } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';

import { isPickedFile } from '../preparePickedFile';
import { useUploads } from '../useUploads';
import { FilePicker } from './FilePicker';
import { FileRow } from './FileRow';
import { UploadRow } from './UploadRow';

/**
 * A form's list of files, with a button that adds more.
 * @param {object} props
 * @param {object[]} props.value Each item is a `PickedFile` until its upload replaces it with a
 *   File. A `PickedFile` in the initial value, as in a restored draft, starts uploading on mount.
 * @param {(isBusy: boolean) => void} [props.onBusyChange] Busy from a pick until its upload has
 *   succeeded or been removed, so that a form is not sent without a file that failed.
 */
export function FileAttachments({ value, onChange, maxCount = 10, onBusyChange, label }) {
  const { t } = useTranslation('files');
  const picker = useDisclosure();
  const { uploads, startUpload, removeUpload } = useUploads();
  const [isPreparing, setIsPreparing] = useState(false);
  const [rejection, setRejection] = useState(null);
  const remainingCount = maxCount - value.length;
  const isBusy = isPreparing || value.some(isPickedFile);
  const uploadedFiles = value.filter((file) => !isPickedFile(file));

  // An upload ends many renders after it starts.
  const latestProps = useRef(null);
  useEffect(() => {
    latestProps.current = { value, onChange };
  });

  const reportBusy = useEffectEvent((isNowBusy) => onBusyChange?.(isNowBusy));
  useEffect(() => {
    if (!isBusy) return undefined;
    reportBusy(true);
    return () => reportBusy(false);
  }, [isBusy]);

  function updateFiles(update) {
    latestProps.current.value = update(latestProps.current.value);
    latestProps.current.onChange(latestProps.current.value);
  }

  function uploadPickedFile(pickedFile) {
    const onUploaded = (uploadedFile) =>
      updateFiles((files) =>
        files.map((file) => (file.id === pickedFile.id ? uploadedFile : file)),
      );
    startUpload({ pickedFile, onUploaded });
  }

  const resumeUploads = useEffectEvent(() => value.filter(isPickedFile).forEach(uploadPickedFile));
  useEffect(() => resumeUploads(), []);

  function addPickedFile(pickedFile) {
    updateFiles((files) => [...files, pickedFile]);
    uploadPickedFile(pickedFile);
  }

  function removeFile(fileId) {
    updateFiles((files) => files.filter(({ id }) => id !== fileId));
  }

  function cancelUpload(upload) {
    removeUpload(upload);
    removeFile(upload.pickedFile.id);
  }

  function openPicker() {
    setRejection(null);
    picker.open();
  }

  return (
    <Stack>
      {value.length > 0 && (
        <ListCard>
          {uploadedFiles.map((file) => (
            <FileRow
              key={file.id}
              file={file}
              trailing={
                <IconButton
                  icon={X}
                  variant="plain"
                  isFlush
                  label={t('removeFile', { name: file.label })}
                  onPress={() => removeFile(file.id)}
                />
              }
            />
          ))}
          {uploads.map((upload) => (
            <UploadRow
              key={upload.pickedFile.id}
              upload={upload}
              onRetry={startUpload}
              onRemove={cancelUpload}
            />
          ))}
        </ListCard>
      )}
      {rejection !== null && (
        <Notice tone="danger" message={rejection} onDismiss={() => setRejection(null)} />
      )}
      {remainingCount > 0 && (
        <Button
          variant="tonal"
          icon={Paperclip}
          label={label ?? t('addFile')}
          isLoading={isPreparing}
          onPress={openPicker}
        />
      )}
      <FilePicker
        isOpen={picker.isOpen}
        maxCount={remainingCount}
        onClose={picker.close}
        onPick={addPickedFile}
        onReject={setRejection}
        onPreparingChange={setIsPreparing}
      />
    </Stack>
  );
}
