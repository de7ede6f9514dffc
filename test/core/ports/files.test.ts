import { createFileKeyValues } from '../../../dev/node/fileKeyValues';
import { createNodeFiles } from '../../../dev/node/files';
import { diskSources } from '../../../dev/node/Sources';
import { readText } from '../../../src/core/common/readText';
import { scratchFolder } from '../../support/scratch';

function filesIn(content) {
  const folder = scratchFolder(content);
  return { folder, files: createNodeFiles(folder, diskSources) };
}

test('what is missing is null, empty or already removed', async () => {
  const { folder, files } = filesIn({});
  await files.remove(`${folder}/none`);

  expect(await files.stat(`${folder}/none`)).toBeNull();
  expect(await files.list(`${folder}/none`)).toEqual([]);
});

test('a tree is listed with paths below it', async () => {
  const { folder, files } = filesIn({ 'a.log': 'x', 'old/b.log': 'yy' });

  expect(await files.listTree(folder)).toMatchObject([
    { name: 'a.log', size: 1 },
    { name: 'old/b.log', size: 2 },
  ]);
});

test('files are appended, moved over others, read and hashed', async () => {
  const { folder, files } = filesIn({ head: 'a', tail: 'bc', whole: 'old' });

  await files.appendFile(`${folder}/head`, `${folder}/tail`);
  await files.move(`${folder}/head`, `${folder}/whole`);

  expect(await readText(files, `${folder}/whole`, 100)).toBe('abc');
  expect(await files.sha256(`${folder}/whole`)).toMatch(/^ba7816bf8f01cfea/);
});

test('any text can be a key', async () => {
  const values = createFileKeyValues(scratchFolder());

  await values.setItem('../a:b', 'kept');
  expect(await values.getItem('../a:b')).toBe('kept');

  await values.removeItem('../a:b');
  expect(await values.getItem('../a:b')).toBeNull();
});
