import type { FileExportAdapter } from '@/adapters/file-export';

function saveBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stands in for the share sheet with a download. */
export const browserFileExport: FileExportAdapter = {
  exportFile: async ({ name, mimeType, content }) => saveBlob(name, new Blob([content], { type: mimeType })),
  async exportDownload({ name, url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download failed with status ${response.status}`);
    saveBlob(name, await response.blob());
  },
  // A download leaves no file in the app's storage.
  async deleteLeftoverFiles() {},
};
