import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { checkFileSize } from '../../skins/files/readSkinFile';
import { fileSource, fillFile } from './fileSource';

/** A picker's copy in the cache, as `{ source, release() }`. */
export async function openTemporary(uri) {
  const file = new File(uri);
  return { source: fileSource(file), release: () => discardTemporary(uri) };
}

export function discardTemporary(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Null when the user cancels. */
export async function pickSkinFile() {
  // The picker would copy on the main thread, and before the size is known.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (canceled) return null;
  checkFileSize(assets[0].size ?? 0);

  // A provider's file may be a stream, and a zip is read from its end.
  const copy = new File(Paths.cache, 'skin-import');
  await new File(assets[0].uri).copy(copy, { overwrite: true });
  return openTemporary(copy.uri);
}

export async function shareSkinFile({ name, mimeType, writeTo }) {
  // The receiving app reads at its leisure, so a file is kept until the next export.
  const folder = new Directory(Paths.cache, 'skin-export');
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  await fillFile(file, writeTo);
  await shareAsync(file.uri, { mimeType, dialogTitle: 'Export skin' });
}
