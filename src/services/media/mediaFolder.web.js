import { blobSource } from './blobSource';

const urls = new Map();

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('skin-media', { create: true });

async function fileNamed(name) {
  try {
    const file = await (await (await folder()).getFileHandle(name)).getFile();
    // A file stays empty until its writer closes.
    return file.size > 0 ? file : null;
  } catch (error) {
    if (error.name === 'NotFoundError') return null;
    throw error;
  }
}

function forgetUrl(name) {
  if (urls.has(name)) URL.revokeObjectURL(urls.get(name));
  urls.delete(name);
}

/** The browser's twin of the media folder, in the origin's private file system. */
export const mediaFolder = {
  async locate(name) {
    const file = await fileNamed(name);
    if (!file) return null;
    if (!urls.has(name)) urls.set(name, URL.createObjectURL(file));
    return urls.get(name);
  },

  async open(name) {
    const file = await fileNamed(name);
    return file && blobSource(file);
  },

  async write(name, writeTo) {
    const stream = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
    try {
      await writeTo((bytes) => stream.write(bytes));
    } catch (error) {
      await stream.abort();
      throw error;
    }
    await stream.close();
    forgetUrl(name);
  },

  async list() {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },

  async remove(name) {
    await (await folder()).removeEntry(name);
    forgetUrl(name);
  },
};
