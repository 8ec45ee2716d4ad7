import * as v from 'valibot';
import { findPicture } from '../catalogue';
import { SkinSchema } from '../schema';
import { FORMAT_VERSION, MAX_FILE_BYTES, asCustom, inMegabytes, withMedia } from './format';
import { inspectMedia } from './inspectMedia';
import { readManifest } from './readManifest';
import { isZip, listZip, openEntry } from './readZip';
import { Refusal } from './Refusal';

// Folders, and what macOS and Windows leave in them.
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
const MANIFEST = /\.json$/i;
const VIDEO = /\.(mp4|m4v|mov|3gp|webm|gif)$/i;

const folderOf = ({ name }) => name.slice(0, name.lastIndexOf('/') + 1);

export function checkFileSize(size) {
  if (size > MAX_FILE_BYTES) {
    throw new Refusal(
      `The file is ${inMegabytes(size)}. A skin file can be ${inMegabytes(MAX_FILE_BYTES)} at most.`,
    );
  }
}

function checkVersion({ formatVersion }) {
  if (formatVersion === FORMAT_VERSION) return;
  if (formatVersion === undefined) throw new Refusal('This is not a skin file: it has no formatVersion.');
  if (Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION) {
    throw new Refusal(`The skin file is format version ${formatVersion}. Update the app to import it.`);
  }
  throw new Refusal(`The skin file has an unknown format version: formatVersion must be ${FORMAT_VERSION}.`);
}

function skinFrom(fields) {
  checkVersion(fields);
  const { success, output, issues } = v.safeParse(SkinSchema, { name: 'Imported skin', ...fields });
  if (!success) {
    const [issue] = issues;
    const problem = issue.input === undefined ? 'is missing' : issue.message;
    throw new Refusal(`The skin file is not valid: ${v.getDotPath(issue)} ${problem}.`);
  }
  const { type, value } = output.background;
  if (type === 'artwork' && !findPicture(value)) {
    throw new Refusal(`The skin uses the picture “${value}”, which this version of the app does not have.`);
  }
  // The file's localUri is dropped unread: the media is named anew from its content.
  return withMedia(asCustom(output), null);
}

function theOnly(entries, what) {
  if (entries.length === 1) return entries[0];
  throw new Refusal(`The zip file must hold one ${what}, and it holds ${entries.length || 'none'}.`);
}

async function readSkin(manifest, openVideo) {
  const { fields, photo } = await readManifest(manifest);
  const skin = skinFrom(fields);
  const { type } = skin.background;
  if (type === 'video') return { skin, media: await inspectMedia(await openVideo(), type) };
  if (type !== 'photo') return { skin, media: null };
  if (!photo?.size) throw new Refusal('The skin has a photo background, but the file holds no photo.');
  return { skin, media: await inspectMedia(photo, type) };
}

function noVideo() {
  throw new Refusal('The skin has a video background. Import the zip file that holds the video too.');
}

async function read(source, isNested) {
  if (!(await isZip(source))) return readSkin(source, noVideo);

  const files = (await listZip(source)).filter(({ name }) => !CLUTTER.test(name));
  // A whole skin file that was zipped to be sent, under any name.
  if (files.length === 1 && !isNested) return read(await openEntry(source, files[0]), true);

  const manifest = theOnly(
    files.filter(({ name }) => MANIFEST.test(name)),
    'skin .json file',
  );
  const videos = files.filter((file) => folderOf(file) === folderOf(manifest) && VIDEO.test(file.name));
  return readSkin(await openEntry(source, manifest), () =>
    openEntry(source, theOnly(videos, 'video beside the skin')),
  );
}

/** Gives `{ skin, media: { source, extension } | null }` or throws a Refusal. Stores nothing. */
export async function readSkinFile(source) {
  checkFileSize(source.size);
  return read(source, false);
}
