import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

/** Packages name these as dependencies, but they run only on the build machine. */
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|@jest\/|@types\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|babel-|jest-|metro-(?!runtime)|hermes-|(yargs|commander|glob|tinyglobby|plist|find-up|typescript)$)/;

/** What ships without being a dependency. `from` is a package that holds its licence. */
const BUNDLED = [
  { name: 'DuckDB', licence: 'MIT', from: '@duckdb/node-api/LICENSE' },
  {
    name: 'IBM Plex Mono',
    licence: 'OFL-1.1',
    from: '@expo-google-fonts/ibm-plex-mono/LICENSE_FONT',
  },
  {
    name: 'Poppins',
    licence: 'OFL-1.1',
    from: '@expo-google-fonts/poppins/LICENSE_FONT',
  },
  { name: 'Hermes', licence: 'MIT', from: 'react-native/LICENSE' },
  { name: 'llama.cpp', licence: 'MIT', from: 'llama.rn/cpp/LICENSE' },
  { name: 'Material Design Icons', licence: 'Apache-2.0' },
];

const COPYRIGHT_LINE = /^\W*Copyright (\(c\)|©|\d).*$/gim;

interface Project {
  name: string;
  licence: string;
  fullText: string;
}

/** Everything that the app ships. Projects share a text where theirs is the same. */
export function collectLicences() {
  const bundled = BUNDLED.map(({ from, ...project }) => ({
    ...project,
    fullText: from
      ? readFileSync(join(ROOT, 'node_modules', from), 'utf8')
      : '',
  }));
  const packages = [...dependenciesOf(ROOT).values()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en', { ignorePunctuation: true }),
  );
  const texts: Record<string, string> = {};

  const projects = [...bundled, ...packages].map(
    ({ name, licence, fullText }) => {
      const notice = (fullText.match(COPYRIGHT_LINE) ?? [])
        .map(line => line.trim())
        .join('\n');
      const terms = unwrap(fullText.replace(COPYRIGHT_LINE, ''));
      const text =
        terms && createHash('sha256').update(terms).digest('hex').slice(0, 8);

      if (text) {
        texts[text] = terms;
      }
      return { name, licence, notice, text };
    },
  );

  return { projects, texts };
}

function dependenciesOf(folder: string, found = new Map<string, Project>()) {
  for (const name of Object.keys(manifestOf(folder).dependencies ?? {})) {
    if (!found.has(name) && !BUILD_TOOLS.test(name)) {
      const home = locate(name, folder);
      found.set(name, {
        name,
        licence: licenceNameOf(home),
        fullText: licenceTextOf(home),
      });
      dependenciesOf(home, found);
    }
  }

  return found;
}

function locate(name: string, from: string): string {
  const searched =
    createRequire(join(from, 'package.json')).resolve.paths(`${name}/`) ?? [];
  const home = searched.map(folder => join(folder, name)).find(existsSync);

  if (!home) {
    throw new Error(`${name} is not installed`);
  }
  return home;
}

function manifestOf(folder: string) {
  return JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
}

function licenceNameOf(folder: string): string {
  const { license, licenses } = manifestOf(folder);
  return license?.type ?? license ?? licenses?.[0].type ?? '';
}

function licenceTextOf(folder: string): string {
  return readdirSync(folder)
    .filter(name => /^(licen[cs]e|notice)\b/i.test(name))
    .sort()
    .map(name => readFileSync(join(folder, name), 'utf8'))
    .join('\n\n');
}

/** Joins each paragraph's lines, so that it can wrap to a phone's width. */
function unwrap(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}
