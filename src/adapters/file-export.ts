import { Directory, File, Paths, type DownloadOptions } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

interface ExportedFile {
  name: string;
  mimeType: string;
}

export type DownloadControls = Required<Pick<DownloadOptions, 'signal' | 'onProgress'>>;

/** Hands generated files to the share sheet without keeping them. */
export interface FileExportAdapter {
  /** Resolves once the share sheet has closed. */
  exportFile(file: ExportedFile & { content: string | Uint8Array<ArrayBuffer> }): Promise<void>;
  /** Like `exportFile`, for the body of `url`, which streams to disk. */
  exportDownload(
    file: ExportedFile & DownloadControls & { url: string; headers: Record<string, string> },
  ): Promise<void>;
  /** Deletes the files that an export left, on Android or because the app was terminated. */
  deleteLeftoverFiles(): Promise<void>;
}

const EXPORTS_DIRECTORY = 'exports';

async function deleteLeftoverFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY);
  if (directory.exists) directory.delete();
}

async function shareTemporaryFile(
  { name, mimeType }: ExportedFile,
  writeFile: (file: File) => unknown,
): Promise<void> {
  const file = new File(Paths.cache, EXPORTS_DIRECTORY, name);
  try {
    file.create({ intermediates: true, overwrite: true });
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    await deleteLeftoverFiles();
    throw error;
  }
  // On Android, shareAsync can resolve before the chosen app has read the file.
  if (Platform.OS !== 'android') await deleteLeftoverFiles();
}

/** File export on expo-file-system and expo-sharing. */
export const nativeFileExport: FileExportAdapter = {
  exportFile: ({ content, ...exportedFile }) =>
    shareTemporaryFile(exportedFile, (file) => file.write(content)),
  exportDownload: ({ name, mimeType, url, ...options }) =>
    shareTemporaryFile({ name, mimeType }, (file) =>
      File.downloadFileAsync(url, file, { ...options, idempotent: true }),
    ),
  deleteLeftoverFiles,
};
