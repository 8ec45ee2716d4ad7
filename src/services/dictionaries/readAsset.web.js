export async function readAsset(asset) {
  const response = await fetch(asset.uri);
  if (!response.ok) throw new Error(`${asset.uri} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
