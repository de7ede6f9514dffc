import { Buffer } from 'buffer';
import { deflateRaw, gzip } from 'pako';
import { CutAction } from '../../src/ports/ByteMover';
import { chunksOf, openStream, tableOf, textsOf } from './byteStreams';
import { rejects, same, type Contract } from './Contract';

/** A line feed ends a record, but not between quotes. */
const QUOTED = tableOf(2, (state, char) => ({
  next: char === '"' ? 1 - state : state,
  action: char === '\n' && state === 0 ? CutAction.End : CutAction.None,
}));

/** A line feed ends a record if a capital follows it, after any spaces. */
const CONTINUED = tableOf(2, (state, char) => {
  if (char === '\n') {
    return { next: 1, action: CutAction.Mark };
  }
  if (state === 1 && /[A-Z]/.test(char)) {
    return { action: CutAction.Confirm };
  }
  return { next: char === ' ' ? state : 0 };
});

const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));

const numberedLines = (count: number) =>
  Array.from({ length: count }, (_, line) => `line ${line}\n`).join('');

export const byteMoverContract: Contract = {
  async 'cuts at the first record end at or after the target'(subject) {
    const chunks = await chunksOf(subject, 'a\nb\nc\nlong\nend', {
      targetBytes: 4,
    });

    same(
      chunks.map(cut => [cut.text, cut.bytes, cut.records, cut.stop]),
      [
        ['a\nb\n', 4, 2, 'cut'],
        ['c\nlong\n', 7, 2, 'cut'],
        ['end', 3, 0, 'end'],
      ],
    );
    same(chunks[2].storedBytesRead, 14);
  },

  async 'ends with an empty chunk when nothing is left'(subject) {
    same(await textsOf(subject, 'a\n', { targetBytes: 1 }), ['a\n', '']);
    same(await textsOf(subject, ''), ['']);
  },

  async 'follows the table’s state, and counts line feeds apart'(subject) {
    const chunks = await chunksOf(subject, '"a\nb"\n"open\n', {
      table: QUOTED,
      targetBytes: 1,
    });

    same(
      chunks.map(cut => [cut.text, cut.records, cut.lineFeeds, cut.state]),
      [
        ['"a\nb"\n', 1, 2, 0],
        ['"open\n', 0, 1, 1],
      ],
    );
  },

  async 'starts in the table’s start state'(subject) {
    const options = { table: { ...QUOTED, start: 1 }, targetBytes: 1 };
    same(await textsOf(subject, 'a\nb"\nc', options), ['a\nb"\n', 'c']);
  },

  async 'cuts at a mark only once it is confirmed'(subject) {
    const chunks = await chunksOf(subject, 'A\nB\nmore\n  C\nmore\n', {
      table: CONTINUED,
      targetBytes: 3,
    });

    same(
      chunks.map(cut => [cut.text, cut.records, cut.lineFeeds, cut.state]),
      [
        ['A\nB\nmore\n', 2, 3, 1],
        ['  C\nmore\n', 0, 2, 1],
      ],
    );
  },

  async 'goes back megabytes to a mark that is confirmed late'(subject) {
    const second = `${' '.repeat(1_500_000)}B`;
    const options = { table: CONTINUED, targetBytes: 1 };

    same(await textsOf(subject, `A\n${second}`, options), ['A\n', second]);
  },

  async 'replaces and drops bytes, and counts those of the source'(subject) {
    const table = tableOf(1, (_, char) => {
      if (char === ';') {
        return { output: 0x0a, action: CutAction.End };
      }
      return /[ \n]/.test(char) ? { output: -1 } : {};
    });
    const chunks = await chunksOf(subject, 'a \n\n b;c d', {
      table,
      targetBytes: 5,
    });

    same(
      chunks.map(cut => [cut.text, cut.bytes, cut.lineFeeds]),
      [
        ['ab\n', 7, 2],
        ['cd', 3, 0],
      ],
    );
  },

  async 'writes two bytes for one, low byte first'(subject) {
    const table = tableOf(1, () => ({ output: 0x6261 }));
    const texts = await textsOf(subject, 'x'.repeat(1_400_000), { table });

    same(texts, ['ab'.repeat(1_400_000)]);
  },

  async 'gives up on a record that runs past the limit'(subject) {
    const options = { targetBytes: 2, maxBytes: 5 };
    const stops = async (text: string) =>
      (await chunksOf(subject, text, options)).map(cut => cut.stop);

    same(await stops('abcd\nabcde'), ['cut', 'end']);
    same(await stops('abcd\nabcde\n'), ['cut', 'tooLong']);
  },

  async 'reads only its range, less what it skips'(subject) {
    const options = { offset: 2, length: 6, skip: 1 };
    same(await textsOf(subject, '0123456789', options), ['34567']);
  },

  async 'loses nothing of a source longer than its buffers'(subject) {
    const text = numberedLines(250_000);
    const chunks = await chunksOf(subject, text, { targetBytes: 700_000 });

    same(chunks.map(cut => cut.text).join(''), text);
    same(
      chunks.reduce((sum, cut) => sum + cut.records, 0),
      250_000,
    );
  },

  async 'inflates every member of a gzip file, and skips into it'(subject) {
    const members = ['one\n', '', 'two\n'].map(text => gzip(bytesOf(text)));
    const padded = Buffer.concat([...members, new Uint8Array(9)]);

    same(await textsOf(subject, padded, { compression: 'gzip', skip: 2 }), [
      'e\ntwo\n',
    ]);
  },

  async 'inflates an entry in the middle of an archive'(subject) {
    const text = numberedLines(2000);
    const entry = deflateRaw(bytesOf(text));
    const archive = Buffer.concat([bytesOf('head'), entry, bytesOf('tail')]);

    const texts = await textsOf(subject, archive, {
      compression: 'deflate',
      offset: 4,
      length: entry.length,
    });
    same(texts, [text]);
  },

  async 'says when compressed data is cut off, and keeps the rest'(subject) {
    const text = numberedLines(2000);
    const cutOff = gzip(bytesOf(text)).slice(0, -4);
    const [cut] = await chunksOf(subject, cutOff, { compression: 'gzip' });

    same([cut.stop, cut.text], ['truncated', text]);
  },

  async 'says when compressed data is damaged'(subject) {
    const damaged = gzip(bytesOf(numberedLines(2000))).fill(7, 900, 920);
    const [cut] = await chunksOf(subject, damaged, { compression: 'gzip' });

    same(cut.stop, 'corrupt');
  },

  async 'checks an entry’s checksum, skipped bytes included'(subject) {
    const options = { crc32: 0xcbf43926, skip: 2 };
    const [sound] = await chunksOf(subject, '123456789', options);
    const [damaged] = await chunksOf(subject, '023456789', options);

    same([sound.stop, damaged.stop], ['end', 'corrupt']);
  },

  async 'converts UTF-16, with pairs across any boundary'(subject) {
    const text = `\uFEFF${'🙂'.repeat(70_000)}é\n`;
    const little = Buffer.from(text, 'utf16le');
    const big = Buffer.from(little).swap16();

    same(await textsOf(subject, little, { encoding: 'utf-16le' }), [text]);
    same(await textsOf(subject, big, { encoding: 'utf-16be', skip: 3 }), [
      text.slice(1),
    ]);
  },

  async 'converts Windows-1252, which is not Latin-1'(subject) {
    const stored = Uint8Array.of(0x80, 0x93, 0xe9, 0x94);
    same(await textsOf(subject, stored, { encoding: 'windows-1252' }), [
      '€“é”',
    ]);
  },

  async 'passes invalid UTF-8 through untouched'(subject) {
    const [cut] = await chunksOf(subject, Uint8Array.of(0x61, 0xe9, 0x00));
    same([...cut.file], [0x61, 0xe9, 0x00]);
  },

  async 'repairs invalid UTF-8 when asked to'(subject) {
    const stored = Buffer.from('efbbbf61e962c3a9f09f', 'hex');
    same(await textsOf(subject, stored, { encoding: 'utf-8-repaired' }), [
      '\uFEFFa\uFFFDbé\uFFFD',
    ]);
  },

  async 'rejects when the source is missing'(subject) {
    await rejects(chunksOf(subject, '', { uri: '/no/such/file', length: 9 }));
  },

  async 'rejects once it is closed'(subject) {
    const stream = await openStream(subject, 'a\nb\n');
    const path = `${subject.folder}/closed`;

    await stream.close();
    await rejects(stream.next({ path, targetBytes: 1, maxBytes: 9 }));
  },
};
