import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import Share from 'react-native-share';
import {files} from './files';
import {sharing} from './sharing';
import NativeHandspan from './specs/NativeHandspan';
import {deleteExpiredTemporaryFiles} from './temporaryFiles';

const mockFiles = new Map<string, string>();
const mockResponse = {status: 200, body: '%PDF'};

jest.mock('react-native-blob-util', () => {
  const listPaths = (prefix: string) =>
    [...mockFiles.keys()].filter(path => path.startsWith(prefix));
  return {
    fs: {
      dirs: {CacheDir: '/cache'},
      mkdir: async () => {},
      exists: async (path: string) => listPaths(path).length > 0,
      ls: async (directory: string) =>
        listPaths(directory).map(path => path.split('/')[3]),
      cp: async (from: string, to: string) =>
        mockFiles.set(to, mockFiles.get(from)!),
      readFile: async (path: string) => mockFiles.get(path),
      stat: async (path: string) => ({
        size: String(mockFiles.get(path)!.length),
      }),
      unlink: async (prefix: string) =>
        listPaths(prefix).forEach(path => mockFiles.delete(path)),
    },
    config: ({path}: {path: string}) => ({
      async fetch() {
        mockFiles.set(path, mockResponse.body);
        return {info: () => mockResponse};
      },
    }),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-image-crop-picker', () => ({openCamera: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('./specs/NativeHandspan', () => ({
  deletePhotoPickerFiles: jest.fn(),
}));

const DOWNLOAD = {
  url: 'https://handspan.test/pdf',
  headers: {},
  filename: 'Tom Whitfield.pdf',
  mimeType: 'application/pdf',
};
const openCamera = ImagePicker.openCamera as jest.Mock;

function takePhoto() {
  mockFiles.set('/pictures/a.jpg', 'jpeg');
  openCamera.mockResolvedValue({
    path: 'file:///pictures/a.jpg',
    mime: 'image/heic',
  });
  return files.pickPhoto('camera');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockFiles.clear();
  Object.assign(mockResponse, {status: 200, body: '%PDF'});
});

describe('picking', () => {
  test('a photo is uploaded as JPEG', async () => {
    const form = {append: jest.fn()};
    const photo = await takePhoto();

    photo!.appendToForm(form as unknown as FormData, 'file');

    expect(openCamera).toHaveBeenCalledWith(
      expect.objectContaining({forceJpg: true}),
    );
    expect(form.append).toHaveBeenCalledWith(
      'file',
      expect.objectContaining({type: 'image/jpeg'}),
    );
  });

  test('discarding a photo leaves no copy', async () => {
    const photo = await takePhoto();

    await photo!.discard();

    expect(mockFiles.size).toBe(0);
    expect(NativeHandspan.deletePhotoPickerFiles).toHaveBeenCalled();
  });

  test('a refused camera permission says what to do', async () => {
    openCamera.mockRejectedValue({code: 'E_NO_CAMERA_PERMISSION'});

    await expect(files.pickPhoto('camera')).rejects.toMatchObject({
      message: expect.stringContaining('phone’s settings'),
    });
  });

  test('a document keeps its name and reports its size', async () => {
    mockFiles.set('/cache/a b/document', '%PDF');
    (pick as jest.Mock).mockResolvedValue([
      {uri: 'content://1', name: 'GP letter.pdf', size: null},
    ]);
    (keepLocalCopy as jest.Mock).mockResolvedValue([
      {status: 'success', localUri: 'file:///cache/a%20b/document'},
    ]);

    expect(await files.pickDocument('pdf')).toMatchObject({
      name: 'GP letter.pdf',
      byteCount: 4,
    });
  });

  test('cancelling gives null', async () => {
    (pick as jest.Mock).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.pickDocument('pdf')).toBeNull();
  });
});

describe('sharing', () => {
  test('on iOS the file is deleted when the sheet closes', async () => {
    await sharing.shareDownload(DOWNLOAD);

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringMatching(/^file:.*Tom%20Whitfield\.pdf$/),
      }),
    );
    expect(mockFiles.size).toBe(0);
  });

  test.each([
    [59, 1],
    [61, 0],
  ])(
    'on Android, after %i minutes %i files remain',
    async (minuteCount, expectedCount) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      await sharing.shareDownload(DOWNLOAD);
      jest.advanceTimersByTime(minuteCount * 60_000);

      await deleteExpiredTemporaryFiles();

      expect(mockFiles.size).toBe(expectedCount);
    },
  );

  test('a refused download rejects with the server’s error and shares nothing', async () => {
    Object.assign(mockResponse, {
      status: 404,
      body: '{"code":"not_found","message":"Gone"}',
    });

    await expect(sharing.shareDownload(DOWNLOAD)).rejects.toMatchObject({
      status: 404,
      message: 'Gone',
    });

    expect(Share.open).not.toHaveBeenCalled();
    expect(mockFiles.size).toBe(0);
  });
});
