import type { FileExportAdapter } from '@/adapters/file-export';

/** Stands in for the share sheet with a download. */
export const browserFileExport: FileExportAdapter = {
  async exportFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download leaves no file in the app's storage.
  async deleteLeftoverFiles() {},
};
