const { existsSync, readdirSync } = require('node:fs');
const { join } = require('node:path');

const MODULES = join(__dirname, 'modules');

// Each folder of modules/ that has a package.json is linked like a library.
const localLibraries = readdirSync(MODULES)
  .map(folder => join(MODULES, folder))
  .filter(root => existsSync(join(root, 'package.json')))
  .map(root => [require(join(root, 'package.json')).name, { root }]);

module.exports = { dependencies: Object.fromEntries(localLibraries) };
