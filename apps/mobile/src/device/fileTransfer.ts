import type * as DocumentPicker from 'expo-document-picker';
import type * as Sharing from 'expo-sharing';
import type { PickedFile, TransferServices } from '../lib/services/transfer';
import type { FileSystemModule } from './files';

export function createFilePicker(
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>,
  { File }: FileSystemModule,
): TransferServices['pickFiles'] {
  function createPickedFile(asset: DocumentPicker.DocumentPickerAsset): PickedFile {
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      async upload({ uri, headers, signal, onProgress }) {
        const { body, status } = await file.upload(uri, {
          headers: { ...headers, 'Content-Type': 'application/octet-stream' },
          signal,
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
        });
        return new Response(body, { status });
      },
      deleteCopy() {
        if (file.exists) file.delete();
      },
    };
  }

  return async () => {
    // FIT and TCX have no system MIME type, so a type filter would disable them in the picker.
    const { assets } = await documentPicker.getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return assets?.map(createPickedFile) ?? [];
  };
}

export function createFileDownloader(
  { File, Paths }: FileSystemModule,
  sharing: Pick<typeof Sharing, 'shareAsync'>,
): TransferServices['downloadFile'] {
  return async ({ uri, headers, signal, onProgress }, { name, mimeType }) => {
    const file = await File.downloadFileAsync(uri, new File(Paths.cache, name), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return { share: () => sharing.shareAsync(file.uri, { mimeType, dialogTitle: name }) };
  };
}
