import { File } from 'expo-file-system';

// Despite its name, downloadAsync only copies a bundled resource to the cache.
export async function readAsset(asset) {
  await asset.downloadAsync();
  return new File(asset.localUri).bytes();
}
