import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands generated files to the share sheet without keeping them. */
export interface FileExportAdapter {
  /** Resolves once the share sheet has closed and the file is deleted. */
  exportFile(file: {
    name: string;
    mimeType: string;
    content: string | Uint8Array<ArrayBuffer>;
  }): Promise<void>;
  /** Deletes the file of an export during which the app was terminated. */
  deleteLeftoverFiles(): Promise<void>;
}

const EXPORTS_DIRECTORY = 'exports';

async function deleteLeftoverFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY);
  if (directory.exists) directory.delete();
}

/** File export on expo-file-system and expo-sharing. */
export const nativeFileExport: FileExportAdapter = {
  async exportFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, EXPORTS_DIRECTORY, name);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      await deleteLeftoverFiles();
    }
  },
  deleteLeftoverFiles,
};
