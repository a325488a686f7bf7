import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createExpoFileGateway } from '@/adapters/files/expo-file-gateway';
import type { FileGateway, PickedFile } from '@/adapters/files/file-gateway';

function downloadFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return { status: 'canceled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** A browser has no share sheet and cannot print to a file: it downloads the report as HTML. */
export function createDevFileGateway(): FileGateway {
  if (Platform.OS !== 'web') return createExpoFileGateway();
  return {
    sharePdf: (fileName, html) => downloadFile(fileName.replace(/\.pdf$/, '.html'), html),
    shareJson: downloadFile,
    pickFile,
    deleteTemporaryFiles: () => undefined,
  };
}
