/** Every image is a 12-megapixel photo, and saving returns the source file's bytes. */
import { File } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

function createContext(uri) {
  const image = {
    width: 4000,
    height: 3000,
    saveAsync: jest.fn(async () => ({ base64: await new File(uri).base64() })),
    release: jest.fn(),
  };
  return { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
}

export const ImageManipulator = { manipulate: jest.fn(createContext) };
