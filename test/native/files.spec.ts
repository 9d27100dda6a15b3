import { File, Paths } from 'expo-file-system';
import { nativeFiles } from '@/services/device/native/files';
import { createCacheFile, resetFileSystem } from '@/test/native/support/file-system';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PATH = 'users/1/photos/a.jpg';
const URL = 'https://mastline.example.com/photos/a';

const readStoredText = () => new File(Paths.document, PATH).text();

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('importFile', () => {
  it('moves the file from the cache into the document directory', async () => {
    await nativeFiles.importFile(createCacheFile('shot.jpg', 'jpeg'), PATH);
    expect(await readStoredText()).toBe('jpeg');
    expect(Paths.cache.list()).toEqual([]);
  });

  it('replaces an existing file', async () => {
    await nativeFiles.importFile(createCacheFile('first.jpg', 'first'), PATH);
    await nativeFiles.importFile(createCacheFile('second.jpg', 'second'), PATH);
    expect(await readStoredText()).toBe('second');
  });

  it('keeps the existing file when the source was evicted', async () => {
    await nativeFiles.importFile(createCacheFile('first.jpg', 'first'), PATH);
    await expect(nativeFiles.importFile(`${Paths.cache.uri}missing.jpg`, PATH)).rejects.toThrow();
    expect(await readStoredText()).toBe('first');
  });
});

describe('downloadFile', () => {
  it('stores the body and returns its size', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_url, file) => file.write('12345'));
    expect(await nativeFiles.downloadFile(URL, PATH)).toBe(5);
    expect(await readStoredText()).toBe('12345');
  });

  it('sends the headers', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    const headers = { Authorization: 'Bearer token' };
    await nativeFiles.downloadFile(URL, PATH, { headers });
    expect(download).toHaveBeenCalledWith(URL, expect.anything(), { headers });
  });

  it('reports the bytes received', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, options) => {
      options.onProgress({ bytesWritten: 3, totalBytes: -1 });
      file.write('12345');
    });
    const onProgress = jest.fn();
    await nativeFiles.downloadFile(URL, PATH, { onProgress });
    expect(onProgress).toHaveBeenCalledWith(3);
  });

  it('leaves no partial file when the connection drops', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write('12');
      throw new Error('unexpected end of stream');
    });
    await expect(nativeFiles.downloadFile(URL, PATH)).rejects.toThrow('end of stream');
    expect(await nativeFiles.findUri(PATH)).toBeNull();
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('writeFile', () => {
  it('stores the bytes', async () => {
    await nativeFiles.writeFile(PATH, Uint8Array.of(104, 105));
    expect(await readStoredText()).toBe('hi');
  });

  it('leaves no file when the storage is full', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await expect(nativeFiles.writeFile(PATH, new Uint8Array(1))).rejects.toThrow('ENOSPC');
    expect(await nativeFiles.findUri(PATH)).toBeNull();
  });
});

describe('with two stored files', () => {
  beforeEach(async () => {
    await nativeFiles.writeFile(PATH, new Uint8Array(3));
    await nativeFiles.writeFile('users/1/photos/b.jpg', new Uint8Array(4));
  });

  it('resolves a path against the current document directory', async () => {
    expect(await nativeFiles.findUri(PATH)).toBe(Paths.document.uri + PATH);
  });

  it.each([
    [PATH, 3],
    ['users/1/photos', 7],
    ['users/2', 0],
  ])('counts the bytes of %s', async (path, expected) => {
    expect(await nativeFiles.getByteCount(path)).toBe(expected);
  });

  it.each([
    [PATH, 4],
    ['users/1', 0],
    ['users/2', 7],
  ])('removes %s and leaves %i bytes', async (path, expected) => {
    await nativeFiles.remove(path);
    expect(await nativeFiles.getByteCount('users/1/photos')).toBe(expected);
  });
});

it('appends a file to a form by its URI', async () => {
  const form = { append: jest.fn() };
  await nativeFiles.appendToForm(form, 'file', {
    uri: 'file:///a',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///a',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
