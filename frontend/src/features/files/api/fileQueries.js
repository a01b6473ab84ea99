import { useQuery } from '@tanstack/react-query';

import { apiClient } from '@/services/apiClient';
import { useApiListQuery, useApiMutation } from '@/services/apiHooks';
import { queryClient } from '@/services/queryClient';

import { encodeBase64, toDataUri } from '../fileContent';

const DOWNLOAD_TIMEOUT_MS = 300_000;
const UNUSED_CONTENT_LIFETIME_MS = 60_000;
const recordTypes = ['file'];

const getContentQueryKey = (fileId) => ['fileContent', fileId];

async function downloadFile(fileId, signal) {
  const { data, headers } = await apiClient.get(`/files/${fileId}/content`, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  const mime = headers['content-type'];
  return { mime, uri: toDataUri(mime, encodeBase64(new Uint8Array(data))) };
}

/** `data` is `{ mime, uri }`. The content is a data URI, so that it never reaches the disk. */
export function useFileContentQuery(fileId, options) {
  return useQuery({
    queryKey: getContentQueryKey(fileId),
    queryFn: ({ signal }) => downloadFile(fileId, signal),
    staleTime: Infinity,
    gcTime: UNUSED_CONTENT_LIFETIME_MS,
    ...options,
  });
}

export function cacheFileContent(fileId, { mime, uri }) {
  queryClient.setQueryData(getContentQueryKey(fileId), { mime, uri });
}

export function usePatientFilesQuery(patientId) {
  return useApiListQuery({
    path: `/patients/${patientId}/files`,
    recordTypes,
    meta: { offlineRoles: ['patient'] },
  });
}

export function useAttachPatientFileMutation() {
  return useApiMutation({
    buildRequest: ({ patientId, fileId }) => ({
      method: 'post',
      url: `/patients/${patientId}/files`,
      data: { fileId },
    }),
    recordTypes,
    hasInlineError: true,
  });
}
