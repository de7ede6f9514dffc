// Makes each platform's release bundle as a store build would, and checks it.
// Usage: npm run bundle [-- android|ios]
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const { dirname, join, relative, sep } = require('node:path');

const ROOT = join(__dirname, '..');
const NEVER_SHIPPED = ['bench', 'dev', 'test'];

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function inPackage(name, ...path) {
  return join(dirname(require.resolve(`${name}/package.json`)), ...path);
}

function run(program, args) {
  execFileSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function makeScript(platform, folder) {
  const script = join(folder, 'index.js');

  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
  ]);

  return script;
}

function checkSources(script) {
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  const strays = sources
    .map(source => relative(ROOT, source))
    .filter(source => NEVER_SHIPPED.includes(source.split(sep)[0]));

  if (strays.length > 0) {
    throw new Error(`A release must not hold ${strays.join(', ')}`);
  }
}

function compile(script) {
  const bytecode = script.replace(/js$/, 'hbc');
  const hermesc = inPackage(
    'hermes-compiler',
    'hermesc',
    HERMESC[process.platform],
  );

  run(hermesc, ['-O', '-w', '-emit-binary', `-out=${bytecode}`, script]);
  return bytecode;
}

const asked = process.argv.slice(2);

for (const platform of asked.length > 0 ? asked : ['android', 'ios']) {
  const folder = join(ROOT, 'build', 'bundles', platform);
  mkdirSync(folder, { recursive: true });

  const script = makeScript(platform, folder);
  checkSources(script);

  const megabytes = statSync(compile(script)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
