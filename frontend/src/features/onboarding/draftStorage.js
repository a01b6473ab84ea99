/**
 * A draft on disk. Its row lists the files that have not uploaded yet, and `storedFiles` holds
 * their content. Content is written before the row that lists it, and deleted after the row.
 */
import { isPickedFile } from '@/features/files/preparePickedFile';
import { deleteStoredFile, loadPickedFile, storePickedFile } from '@/features/files/storedFiles';
import { encryptedStorage } from '@/services/encryptedStorage';
import { createSerialQueue } from '@/utils/serialQueue';

function listPickedFiles({ files, editors }) {
  return [...files, ...(editors.labResults?.values.files ?? [])].filter(isPickedFile);
}

function omitFileContent(draft) {
  return JSON.parse(JSON.stringify(draft, (key, value) => (key === 'uri' ? undefined : value)));
}

export function createDraftStorage(storageKey) {
  const storedFileIds = new Set();
  // Storing a file is slow, and its row must not overwrite a later one.
  const enqueueWrite = createSerialQueue();

  async function storeNewFiles(pickedFiles) {
    for (const pickedFile of pickedFiles.filter(({ id }) => !storedFileIds.has(id))) {
      await storePickedFile(pickedFile);
      storedFileIds.add(pickedFile.id);
    }
  }

  async function deleteFilesExcept(pickedFiles) {
    for (const fileId of storedFileIds) {
      if (pickedFiles.some(({ id }) => id === fileId)) continue;
      await deleteStoredFile(fileId);
      storedFileIds.delete(fileId);
    }
  }

  /** Resolves to null when no draft is stored. */
  async function readDraft() {
    const draft = await encryptedStorage.getItem(storageKey);
    if (!draft) return null;
    for (const pickedFile of listPickedFiles(draft)) {
      Object.assign(pickedFile, await loadPickedFile(pickedFile.id));
      storedFileIds.add(pickedFile.id);
    }
    return draft;
  }

  function writeDraft(draft) {
    const pickedFiles = listPickedFiles(draft);
    const row = omitFileContent(draft);
    return enqueueWrite(async () => {
      await storeNewFiles(pickedFiles);
      await encryptedStorage.setItem(storageKey, row);
      await deleteFilesExcept(pickedFiles);
    });
  }

  function deleteDraft() {
    return enqueueWrite(async () => {
      await encryptedStorage.removeItem(storageKey);
      await deleteFilesExcept([]);
    });
  }

  return { readDraft, writeDraft, deleteDraft };
}
