import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT } from '../androidSources';
import { runExpo } from '../runExpo';

const RELEASE =
  'platform=android&dev=false&minify=true&transform.engine=hermes&unstable_transformProfile=hermes-stable';

/**
 * The Android release bundle's text. E2E_URL names a running Metro to ask instead, which is quicker, but leaves
 * a source map in every worklet.
 */
export async function buildBundle() {
  if (process.env.E2E_URL) return (await fetch(`${process.env.E2E_URL}/index.bundle?${RELEASE}`)).text();
  const output = mkdtempSync(join(tmpdir(), 'coral-bundle-'));
  try {
    runExpo(['export', '-p', 'android', '--no-bytecode', '--output-dir', output], PROJECT);
    const script = readdirSync(output, { recursive: true }).find((file) => file.endsWith('.js'));
    return readFileSync(join(output, script), 'utf8');
  } finally {
    rmSync(output, { recursive: true });
  }
}
