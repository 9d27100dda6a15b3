import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeDocuments } from '@/services/device/native/documents';
import { createCacheFile, resetFileSystem } from '@/test/native/support/file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

describe('pickDocument', () => {
  const file = { uri: 'file:///cache/1.csv', name: 'sites.csv' };

  it('returns the chosen file', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ ...file, mimeType: 'text/csv', size: 12 }],
    });
    expect(await nativeDocuments.pickDocument()).toEqual({
      ...file,
      mimeType: 'text/csv',
      byteCount: 12,
    });
  });

  it('accepts a file of unknown type and size', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [file] });
    expect(await nativeDocuments.pickDocument()).toEqual({
      ...file,
      mimeType: 'application/octet-stream',
      byteCount: null,
    });
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeDocuments.pickDocument()).toBeNull();
  });
});

describe('shareFile', () => {
  async function shareReport(name: string, content = 'pdf') {
    const uri = createCacheFile('download', content);
    await nativeDocuments.shareFile({ uri, name, mimeType: 'application/pdf' });
    return new File(shareAsync.mock.lastCall[0]);
  }

  it('shares the file under its display name', async () => {
    expect((await shareReport('closeout.pdf')).name).toBe('closeout.pdf');
  });

  it('replaces characters that a file name cannot hold', async () => {
    expect((await shareReport('DEN/12#3.pdf')).name).toBe('DEN_12_3.pdf');
  });

  it('shares new content under a name that was shared before', async () => {
    await shareReport('closeout.pdf', 'first');
    expect(await (await shareReport('closeout.pdf', 'second')).text()).toBe('second');
  });
});
