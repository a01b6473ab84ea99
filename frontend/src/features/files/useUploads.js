import { useEffect, useState } from 'react';

import { createSerialQueue } from '@/utils/serialQueue';

import { uploadFile } from './api/uploadFile';

/**
 * Uploads files one at a time, which keeps their order and suits a slow connection. An upload is
 * `{ pickedFile, onUploaded, progress, error }`. It leaves `uploads` when `onUploaded(file)` has
 * resolved, and passing a failed one to `startUpload` retries it. Unmounting cancels them all.
 */
export function useUploads() {
  const [uploadsById, setUploadsById] = useState({});
  const [abortControllers] = useState(() => new Map());
  const [enqueueUpload] = useState(createSerialQueue);

  useEffect(
    () => () => abortControllers.forEach((controller) => controller.abort()),
    [abortControllers],
  );

  function removeUpload({ pickedFile }) {
    abortControllers.get(pickedFile.id)?.abort();
    abortControllers.delete(pickedFile.id);
    setUploadsById(({ [pickedFile.id]: removed, ...remaining }) => remaining);
  }

  function startUpload(upload) {
    const { pickedFile, onUploaded } = upload;
    const controller = new AbortController();
    const { signal } = controller;
    abortControllers.set(pickedFile.id, controller);

    function setStatus(progress, error) {
      if (signal.aborted) return;
      setUploadsById((uploads) => ({
        ...uploads,
        [pickedFile.id]: { ...upload, progress, error },
      }));
    }

    setStatus(0);
    enqueueUpload(async () => {
      try {
        await onUploaded(await uploadFile(pickedFile, { signal, onProgress: setStatus }));
        removeUpload(upload);
      } catch (error) {
        setStatus(0, error);
        // A throttled progress event can still arrive, and must not clear the error.
        controller.abort();
      }
    });
  }

  return { uploads: Object.values(uploadsById), startUpload, removeUpload };
}
