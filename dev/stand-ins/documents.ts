import { chooseFiles } from '@/dev/stand-ins/choose-files';
import type { DocumentService } from '@/services/device/documents';

export const browserDocuments: DocumentService = {
  async pickDocument() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type || 'application/octet-stream',
      byteCount: file.size,
    };
  },
  async shareFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
};
