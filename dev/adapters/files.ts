import type {Download, Files, PickedFile} from '../../src/adapters/files';
import {createNetworkError, createResponseError} from '../../src/api/errors';

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files![0];
      resolve({
        name: file.name,
        byteCount: file.size,
        appendToForm: (form, fieldName) => form.append(fieldName, file),
        discard: async () => {},
      });
    });
    input.click();
  });
}

export const files: Files = {
  pickDocument: kind =>
    pickFile(kind === 'pdf' ? '.pdf' : '.csv,.tsv,.txt,.xlsx'),
  pickPhoto: () => pickFile('image/*'),
};

/** Records shared text, and saves a shared file as a download. */
export const sharing = {
  sharedTexts: [] as string[],
  async shareText(text: string) {
    sharing.sharedTexts.push(text);
    await navigator.clipboard.writeText(text);
  },
  async shareDownload({url, headers, filename}: Download) {
    const response = await fetch(url, {headers}).catch(() =>
      Promise.reject(createNetworkError('unreachable')),
    );
    if (!response.ok) {
      throw createResponseError(
        response.status,
        await response.json().catch(() => null),
      );
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), {
      href,
      download: filename,
    }).click();
    URL.revokeObjectURL(href);
  },
};
