import { useState } from 'react';
import { MAX_IMPORT_UPLOAD_BYTES, UPLOAD_TOO_LARGE_MESSAGE } from '@bikeskilog/core/api';
import { readApiError, unreachable } from '../../api/client';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import type { PickedFile, TransferRequest } from '../../lib/services/transfer';
import { useTransfer } from './useTransfer';

/** A larger selection is a history, like a zip, and must not add its wear to today's parts without a review. */
const MAX_FILES_WITHOUT_REVIEW = 10;

export interface UploadFailure {
  name: string;
  reason: string;
}

/** Returns the reason for a failure, or null on success. */
async function uploadFile(file: PickedFile, request: TransferRequest): Promise<string | null> {
  if (file.sizeBytes > MAX_IMPORT_UPLOAD_BYTES) return UPLOAD_TOO_LARGE_MESSAGE;
  try {
    const response = await file.upload(request);
    return response.status === 202 ? null : (await readApiError(response)).message;
  } catch {
    return unreachable().message;
  }
}

/** Opens the file picker and uploads each file in turn. A failed upload does not stop the others. */
export function useFileUpload(onUploaded: () => void) {
  const { api } = useAccount();
  const { pickFiles } = useServices();
  const [failures, setFailures] = useState<UploadFailure[]>([]);

  const transfer = useTransfer(async (signal, setProgressText) => {
    const files = await pickFiles();
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const history = String(files.length > MAX_FILES_WITHOUT_REVIEW);
    setFailures([]);
    for (const [index, file] of files.entries()) {
      const onProgress = (sentBytes: number) => {
        const percent = Math.floor((100 * sentBytes) / Math.max(1, file.sizeBytes));
        setProgressText(`Uploading ${index + 1} of ${files.length} · ${percent}%`);
      };
      onProgress(0);
      const path = `/imports?${new URLSearchParams({ name: file.name, timeZone, history })}`;
      const reason = await uploadFile(file, { ...api.address(path), signal, onProgress });
      if (signal.aborted) break;
      if (reason) setFailures((previous) => [...previous, { name: file.name, reason }]);
      else onUploaded();
    }
    for (const file of files) file.deleteCopy();
  });

  return { transfer, failures };
}
