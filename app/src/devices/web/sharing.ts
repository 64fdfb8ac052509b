import { copyText } from '../copy-text';
import type { Sharing } from '../devices';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Returns false if the browser did not show its share sheet. */
async function openShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) {
    return false;
  }
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    // AbortError means that the member dismissed the sheet.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export const webSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const part =
      typeof content === 'string' ? content : new Uint8Array(content);
    const file = new File([part], name, { type: mimeType });
    if (!(await openShareSheet({ files: [file] }))) {
      downloadFile(file);
    }
  },
  async shareText(text) {
    if (await openShareSheet({ text })) {
      return 'shared';
    }
    await copyText(text);
    return 'copied';
  },
  copyText,
};
