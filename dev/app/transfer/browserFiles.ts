import type { PickedFile, TransferServices } from '@bikeskilog/mobile/src/lib/services/transfer';
import { download } from '../base/browser';
import { devNetwork } from '../base/network';

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    // A browser reads the original file, so there is no copy.
    deleteCopy: () => undefined,
    async upload({ uri, headers, signal, onProgress }) {
      const body = file.slice(0, file.size, 'application/octet-stream');
      const response = await devNetwork.fetch(uri, { method: 'POST', headers, signal, body });
      onProgress(file.size);
      return response;
    },
  };
}

export function pickFiles(): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.onchange = () => resolve(Array.from(input.files ?? [], createPickedFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const downloadFile: TransferServices['downloadFile'] = async ({ uri, headers, signal, onProgress }, file) => {
  const response = await devNetwork.fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  const content = new Uint8Array(await new Response(response.body!.pipeThrough(byteCounter)).arrayBuffer());
  return { share: () => download({ ...file, content }) };
};
