import { Buffer } from 'buffer';
import {
  CutAction,
  type ByteRange,
  type Cut,
  type CutTable,
  type StreamSpec,
} from '../../src/ports/ByteMover';
import { withEngine, type ContractSubject } from './Contract';

type Step = { next?: number; action?: CutAction; output?: number };

export function tableOf(
  states: number,
  stepFor: (state: number, char: string) => Step,
): CutTable {
  const steps = Array.from({ length: states * 256 }, (_, index) =>
    stepFor(Math.floor(index / 256), String.fromCharCode(index % 256)),
  );
  const rewrites = steps.some(step => step.output !== undefined);

  return {
    start: 0,
    next: steps.map(step => step.next ?? 0),
    action: steps.map(step => step.action ?? CutAction.None),
    output: rewrites ? steps.map((step, at) => step.output ?? at % 256) : null,
  };
}

const LINES = tableOf(1, (_, char) =>
  char === '\n' ? { action: CutAction.End } : {},
);

type Options = Partial<ByteRange & Omit<StreamSpec, 'range'>> & {
  targetBytes?: number;
  maxBytes?: number;
};

/** Opens a stream over these bytes. It is cut into lines unless told otherwise. */
export async function openStream(
  subject: ContractSubject,
  content: string | Uint8Array,
  options: Options = {},
) {
  const stored = Buffer.from(content as Uint8Array);
  const path = `${subject.folder}/source`;

  // The engine is the one port that can write any bytes.
  await withEngine(subject, connection =>
    connection.query(
      `COPY (SELECT from_base64('${stored.toString('base64')}')) TO '${path}' (FORMAT blob)`,
    ),
  );

  const { uri = path, offset = 0, length = stored.length } = options;
  const { compression = 'none', encoding = 'utf-8' } = options;

  return subject.bytes.open({
    range: { uri, offset, length, compression, crc32: options.crc32 },
    encoding,
    skip: options.skip ?? 0,
    table: options.table ?? LINES,
  });
}

/** Every chunk of a stream, with its file's bytes and text. */
export async function chunksOf(
  subject: ContractSubject,
  content: string | Uint8Array,
  options: Options = {},
) {
  const { targetBytes = 1e8, maxBytes = 1e8 } = options;
  const stream = await openStream(subject, content, options);

  return withEngine(subject, async connection => {
    const chunks: (Cut & { file: Buffer; text: string })[] = [];

    do {
      const path = `${subject.folder}/chunk-${chunks.length}`;
      const cut = await stream.next({ path, targetBytes, maxBytes });
      const { rows } = await connection.query(
        `SELECT base64(content) FROM read_blob('${path}')`,
      );

      const file = Buffer.from(rows[0][0] as string, 'base64');
      chunks.push({ ...cut, file, text: file.toString() });
    } while (chunks[chunks.length - 1].stop === 'cut');

    await stream.close();
    return chunks;
  });
}

export async function textsOf(...args: Parameters<typeof chunksOf>) {
  return (await chunksOf(...args)).map(chunk => chunk.text);
}
