// One bundle starts sooner, and in less memory, than a thousand modules do.
const { rmSync } = require('node:fs');
const { join } = require('node:path');
const { build } = require('esbuild');
const options = require('./bundleOptions.json');

const entryPoints = [join(__dirname, 'main.ts')];
const outfile = join(
  __dirname,
  `../../node_modules/.cache/headless/${process.pid}.js`,
);

build({ ...options, entryPoints, outfile }).then(() => {
  require(outfile);
  rmSync(outfile);
});
