import { FileMode } from 'expo-file-system';

function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const fileSource = (file) => ({
  size: file.size,
  read: async (start, length) =>
    withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = start;
      return handle.readBytes(length);
    }),
});

/** Makes `file` and fills it with what `writeTo(write)` writes. */
export function fillFile(file, writeTo) {
  file.create({ intermediates: true, overwrite: true });
  // File.write makes a single channel write, which a nearly full disk can cut short without an error.
  return writeTo((bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)));
}
