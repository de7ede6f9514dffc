// What `npm ci` leaves for a phone build. Both steps do nothing once done.
const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

const STEPS = [
  ['node_modules/patch-package/index.js', '--error-on-fail'],
  ['node_modules/llama.rn/install/download-native-artifacts.js'],
];

for (const args of STEPS) {
  execFileSync(process.execPath, args, {
    cwd: join(__dirname, '..'),
    stdio: 'inherit',
  });
}
