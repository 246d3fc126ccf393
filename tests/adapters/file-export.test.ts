import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileExport } from '@/adapters/file-export';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { name: 'journal.csv', mimeType: 'text/csv', content: 'date,mood' };

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.calls[0][0]);

it('keeps the file only while the share sheet is open on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  let sharedContent = '';
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedContent = await new File(uri).text();
  });

  await nativeFileExport.exportFile(file);

  expect(sharedContent).toBe(file.content);
  expect(getSharedFile().exists).toBe(false);
});

it('leaves the file for the chosen app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeFileExport.exportFile(file);

  expect(await getSharedFile().text()).toBe(file.content);
});

it('deletes a leftover file on request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await nativeFileExport.exportFile(file);

  await nativeFileExport.deleteLeftoverFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no share target'));

  await expect(nativeFileExport.exportFile(file)).rejects.toThrow('no share target');

  expect(getSharedFile().exists).toBe(false);
});

it('deletes a partial download without sharing it', async () => {
  const downloadFile = jest
    .spyOn(File, 'downloadFileAsync')
    .mockRejectedValueOnce(new Error('connection lost'));
  const download = {
    url: 'https://api.sepal.test/me/export',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  await expect(
    nativeFileExport.exportDownload({ name: 'data.zip', mimeType: 'application/zip', ...download }),
  ).rejects.toThrow('connection lost');

  expect(downloadFile.mock.calls[0][1].exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});
