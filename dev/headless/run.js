// One bundle starts sooner, and in less memory, than a thousand modules do.
const { rmSync } = require('node:fs');
const { join } = require('node:path');
const { build } = require('esbuild');

const outfile = join(
  __dirname,
  `../../node_modules/.cache/headless/${process.pid}.js`,
);

build({
  entryPoints: [join(__dirname, 'main.ts')],
  bundle: true,
  platform: 'node',
  mainFields: ['module', 'main'],
  external: ['@duckdb/*', 'libsql'],
  logLevel: 'error',
  outfile,
}).then(() => {
  require(outfile);
  rmSync(outfile);
});
