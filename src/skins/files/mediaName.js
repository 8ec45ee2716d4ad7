import { eachChunk } from './source';

const DIGEST_BYTES = 32;

/**
 * A name made from the content, so that equal media is stored once and an import restores the same name.
 * Native SHA-256 takes its input whole, so this hashes each megabyte and then the hashes.
 */
export async function mediaName({ source, extension }, sha256) {
  const digests = [];
  await eachChunk(source, async (chunk) => digests.push(new Uint8Array(await sha256(chunk))));
  const joined = new Uint8Array(digests.length * DIGEST_BYTES);
  digests.forEach((digest, index) => joined.set(digest, index * DIGEST_BYTES));
  const name = new Uint8Array(await sha256(joined)).subarray(0, 16);
  return `${Array.from(name, (byte) => byte.toString(16).padStart(2, '0')).join('')}.${extension}`;
}
