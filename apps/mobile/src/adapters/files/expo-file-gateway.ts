import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileGateway, PickedFile } from './file-gateway';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print and expo-document-picker write to the last two. An interrupted run leaves a file there. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** In points. `margins` applies on iOS; Android takes them from the document's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Android's WebView otherwise applies the system font scale, which breaks the table's columns. */
const TEXT_ZOOM_PERCENT = 100;

/** Mail, chat and editor apps often label a JSON file as text or as binary data. */
const PICKABLE_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

/** The file outlives the share sheet, because the receiving app may read it later. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

async function sharePdf(fileName: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: TEXT_ZOOM_PERCENT });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function shareJson(fileName: string, json: string): Promise<void> {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const { assets } = await getDocumentAsync({
    type: PICKABLE_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  if (!assets?.[0]) return { status: 'canceled' };

  const cachedCopy = new File(assets[0].uri);
  try {
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export function createExpoFileGateway(): FileGateway {
  return { sharePdf, shareJson, pickFile, deleteTemporaryFiles };
}
