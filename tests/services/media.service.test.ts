import { CanceledError } from 'axios';

import { uploadMedia } from '@/services/media.service';
import { storeDraftMedia } from '@tests/support/media';
import { mockTransport } from '@tests/support/mock-api';

/** Starts an upload that gets no response, and whose progress the test reports. */
async function startUpload(signal?: AbortSignal) {
  const { file } = await storeDraftMedia();
  jest.useFakeTimers();
  mockTransport.mockImplementation(
    (config) =>
      new Promise((_resolve, reject) =>
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError())),
      ),
  );
  const onError = jest.fn();
  uploadMedia(file, { signal }).catch(onError);
  await jest.advanceTimersByTimeAsync(0);
  const reportProgress = (progress: number) =>
    mockTransport.mock.lastCall?.[0].onUploadProgress?.({
      progress,
      loaded: 1,
      bytes: 1,
      lengthComputable: true,
    });
  return { onError, reportProgress };
}

describe('uploadMedia', () => {
  it('times out after 15 seconds without progress', async () => {
    const { onError } = await startUpload();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('continues past 15 seconds while it makes progress', async () => {
    const { onError, reportProgress } = await startUpload();

    await jest.advanceTimersByTimeAsync(14_000);
    reportProgress(0.5);
    await jest.advanceTimersByTimeAsync(14_000);

    expect(onError).not.toHaveBeenCalled();
  });

  it('stops when its signal aborts', async () => {
    const controller = new AbortController();
    const { onError } = await startUpload(controller.signal);

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'cancelled' }));
  });
});
