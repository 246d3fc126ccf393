import { createTemporaryFile } from './media';

export const SaveFormat = { JPEG: 'jpeg' };

export const saveAsync = jest.fn(async () => ({ uri: createTemporaryFile(), width: 800, height: 600 }));
export const resize = jest.fn();

/** Returns the size of the decoded image; a test overrides it, or rejects for a corrupt file. */
export const decodeImage = jest.fn(async () => ({ width: 800, height: 600 }));

/** Stands in for expo-image-manipulator's native module. */
export const ImageManipulator = {
  manipulate: () => ({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({ ...(await decodeImage()), saveAsync, release: jest.fn() }),
  }),
};
