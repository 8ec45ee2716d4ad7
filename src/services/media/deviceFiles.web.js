import { getDocumentAsync } from 'expo-document-picker';
import { blobSource } from './blobSource';

let lastDownload = '';

export const discardTemporary = (uri) => URL.revokeObjectURL(uri);

const temporary = (blob, uri) => ({ source: blobSource(blob), release: () => discardTemporary(uri) });

export const openTemporary = async (uri) => temporary(await (await fetch(uri)).blob(), uri);

export async function pickSkinFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : temporary(assets[0].file, assets[0].uri);
}

/** A browser has no share sheet for such files, so this downloads it. */
export async function shareSkinFile({ name, mimeType, writeTo }) {
  const pieces = [];
  await writeTo((bytes) => pieces.push(new Blob([bytes])));
  discardTemporary(lastDownload);
  lastDownload = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
}
