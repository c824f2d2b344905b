import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

/** The build without relaxed SIMD, which Safari lacks. */
const LITERT = 'node_modules/@litertjs/core/wasm/litert_wasm_compat_internal';

async function bundle(entry: string, constants: Record<string, string> = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`src/media/entries/${entry}.ts`],
    bundle: true,
    minify: true,
    format: 'iife',
    // Older than any web view with WebCodecs, so that one without can still say what it lacks.
    target: 'es2020',
    define: Object.fromEntries(
      Object.entries(constants).map(([name, value]) => [name, JSON.stringify(value)]),
    ),
    write: false,
  });
  return outputFiles[0].text;
}

/** One self-contained file whose policy lets it load nothing, from the network or the disk. */
function pageOf(script: string): string {
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval' data:`,
    'worker-src blob:',
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`;
}

/** Bundles the video engine for its two hosts: workers for the browser, a page for phones. */
export default async function generateEngine(): Promise<void> {
  await writeFile('public/generated/engine.worker.js', await bundle('worker'));
  await writeFile('public/generated/engine-reader.worker.js', await bundle('worker-reader'));

  // LiteRT takes an address for a file only if it ends in ".js", which the closing comment sees to.
  const loader = `${await readFile(`${LITERT}.js`, 'utf8')}\n// litert.js`;
  const reader = await bundle('page-reader', {
    LITERT_LOADER_URL: `data:text/javascript;charset=utf-8,${encodeURIComponent(loader)}`,
    LITERT_WASM: gzipSync(await readFile(`${LITERT}.wasm`)).toString('base64'),
  });
  await mkdir('generated/engine', { recursive: true });
  await writeFile(
    'generated/engine/page.html',
    pageOf(await bundle('page', { READER_SCRIPT: reader })),
  );
}
