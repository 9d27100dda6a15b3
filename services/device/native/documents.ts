import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentService, PickedDocument } from '@/services/device/documents';
import type { UploadFile } from '@/services/device/files';

async function pickDocument(): Promise<PickedDocument | null> {
  // No type filter: file providers report CSV, KML and KMZ files under many MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    byteCount: asset.size ?? null,
  };
}

/**
 * The share sheet shows a file's name on disk, so this shares a copy named `name`. The copy stays
 * until the next share, because the receiving Android app may read it after the sheet closes.
 */
async function shareFile({ uri, name, mimeType }: UploadFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const copy = new File(directory, name.replace(/[/\\:*?"<>|#%[\]]/g, '_'));
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}

export const nativeDocuments: DocumentService = { pickDocument, shareFile };
