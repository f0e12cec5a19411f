import type { SharedFile, SharingService } from '../../src/lib/services';

const objectUrls: string[] = [];

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  objectUrls.push(anchor.href);
}

/** Stands in for the share sheet in the browser preview, as a download. */
export const browserSharing: SharingService = {
  shareText: (content) => downloadFile({ name: 'shared.txt', mimeType: 'text/plain', content }),
  shareFile: downloadFile,
  deleteSharedFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
