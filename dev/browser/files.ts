import type { Files } from '../../src/services/types';

/** `WritableFile` has no close method, so a file counts as complete after this much idle time. */
const DOWNLOAD_DELAY_MS = 500;

function downloadFile(fileName: string, parts: string[]): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const files: Files = {
  async createFile(fileName) {
    const parts: string[] = [];
    let downloadTimeout: ReturnType<typeof setTimeout> | undefined;
    return {
      async append(text) {
        parts.push(text);
        clearTimeout(downloadTimeout);
        downloadTimeout = setTimeout(() => downloadFile(fileName, parts), DOWNLOAD_DELAY_MS);
      },
      async delete() {
        clearTimeout(downloadTimeout);
      },
    };
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
