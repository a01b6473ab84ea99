import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListCard, Notice, Stack } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useUploads } from '../useUploads';
import { FilePicker } from './FilePicker';
import { FileRow } from './FileRow';
import { UploadRow } from './UploadRow';

/**
 * A form's list of uploaded files, with a button that adds more.
 * @param {object} props
 * @param {import('@/services/apiTypes').File[]} props.value
 * @param {(isBusy: boolean) => void} [props.onBusyChange] Busy from a pick until its upload has
 *   succeeded or been removed, so that a form is not sent without a file that failed.
 */
export function FileAttachments({ value, onChange, maxCount = 10, onBusyChange, label }) {
  const { t } = useTranslation('files');
  const picker = useDisclosure();
  const { uploads, startUpload, removeUpload } = useUploads();
  const [isPreparing, setIsPreparing] = useState(false);
  const [rejection, setRejection] = useState(null);
  const remainingCount = maxCount - value.length - uploads.length;
  const isBusy = isPreparing || uploads.length > 0;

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

  function appendFile(file) {
    latestProps.current.onChange([...latestProps.current.value, file]);
  }

  function openPicker() {
    setRejection(null);
    picker.open();
  }

  return (
    <Stack>
      {remainingCount < maxCount && (
        <ListCard>
          {value.map((file) => (
            <FileRow
              key={file.id}
              file={file}
              trailing={
                <IconButton
                  icon={X}
                  variant="plain"
                  label={t('removeFile', { name: file.label })}
                  onPress={() => onChange(value.filter(({ id }) => id !== file.id))}
                />
              }
            />
          ))}
          {uploads.map((upload) => (
            <UploadRow
              key={upload.pickedFile.id}
              upload={upload}
              onRetry={startUpload}
              onRemove={removeUpload}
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
        onPick={(pickedFile) => startUpload({ pickedFile, onUploaded: appendFile })}
        onReject={setRejection}
        onPreparingChange={setIsPreparing}
      />
    </Stack>
  );
}
