// Jest loads CommonJS, so packages that ship only ES modules are compiled too.
const ES_MODULE_PACKAGES = [
  'd3-.*',
  'internmap',
  'nanoid',
  '@noble',
  'p-.*',
  'yocto-queue',
];

const project = (name, settings = {}) => ({
  displayName: name,
  roots: [`<rootDir>/test`],
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {
    '\\.(ts|m?js)$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          transform: { useDefineForClassFields: false },
        },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  ...settings,
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    project('core'),
    project('browser', {
      globalSetup: '<rootDir>/test/support/browser/globalSetup.ts',
    }),
    project('corpus'),
    project('services'),
  ],
};
