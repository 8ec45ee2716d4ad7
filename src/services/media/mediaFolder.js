import { Directory, File, Paths } from 'expo-file-system';
import { fileSource, fillFile } from './fileSource';

const folder = () => new Directory(Paths.document, 'skin-media');
const fileNamed = (name) => new File(folder(), name);

/** The app's own copies of users' photos and videos. `locate` and `open` give null for one that is gone. */
export const mediaFolder = {
  async locate(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },

  async open(name) {
    const file = fileNamed(name);
    return file.exists ? fileSource(file) : null;
  },

  /** The name appears only once the file is whole. */
  async write(name, writeTo) {
    const partial = fileNamed(`${name}.part`);
    await fillFile(partial, writeTo);
    await partial.move(fileNamed(name), { overwrite: true });
  },

  async list() {
    const directory = folder();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  remove: async (name) => fileNamed(name).delete(),
};
