import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Hands generated files to the share sheet without keeping them. */
export interface FileExportAdapter {
  /** Resolves once the share sheet has closed. */
  exportFile(file: {
    name: string;
    mimeType: string;
    content: string | Uint8Array<ArrayBuffer>;
  }): Promise<void>;
  /** Deletes the files that `exportFile` left, on Android or because the app was terminated. */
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
    } catch (error) {
      await deleteLeftoverFiles();
      throw error;
    }
    // On Android, shareAsync can resolve before the chosen app has read the file.
    if (Platform.OS !== 'android') await deleteLeftoverFiles();
  },
  deleteLeftoverFiles,
};
