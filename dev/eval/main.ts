import { parseArgs } from 'node:util';
import { serverAddressSchema } from '../../src/core/ask/models/serverSettings';
import { rawMessage, userMessage } from '../../src/core/common/errors';
import type { Services } from '../../src/core/services';
import { importPath } from '../headless/importPath';
import { timed } from '../headless/measure';
import { guardedRows } from '../headless/sql';
import { withScratchLibrary } from '../headless/withScratchLibrary';
import { readQuestionSet, type EvalQuestion } from './questionSet';
import { holdsAnswer } from './sameAnswer';

const USAGE = `Usage: npm run -s eval:ask -- QUESTIONS.jsonl --server URL [--model NAME]
Sends the server each question with its folder's schema and sample rows.
A key, if the server needs one, is read from MODEL_SERVER_KEY.`;

async function main(services: Services): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { server: { type: 'string' }, model: { type: 'string' } },
  });

  const address = serverAddressSchema.safeParse({
    serverUrl: values.server,
    key: process.env.MODEL_SERVER_KEY ?? '',
  }).data;
  if (!address || positionals.length !== 1) {
    throw new Error(USAGE);
  }

  const { models } = services;
  const [firstModel] = await models.listServerModels(address);
  const modelName = values.model ?? firstModel;

  await models.saveServer({ ...address, modelName });
  await models.agreeTo(address.serverUrl);

  const totals = { right: 0, wrong: 0, failed: 0 };

  for (const [folder, questions] of readQuestionSet(positionals[0])) {
    const sheetIds = (await importPath(services, folder)).map(({ id }) => id);

    for (const question of questions) {
      const { ms, value } = await timed(() =>
        score(services, sheetIds, question),
      );

      totals[value.outcome]++;
      console.log(
        JSON.stringify({ id: question.id, ms: Math.round(ms), ...value }),
      );
    }
  }

  console.log(JSON.stringify({ model: modelName, ...totals }));
}

async function score(
  services: Services,
  sheetIds: string[],
  { question, instructions = '', answer }: EvalQuestion,
) {
  try {
    const { query, originalQuery: sql } = await services.ask.drafter.draft(
      sheetIds,
      { text: `${question} ${instructions}`.trim() },
      new AbortController().signal,
    );

    const result = await guardedRows(services, sheetIds, query.sql);
    return {
      outcome: holdsAnswer(result, answer) ? 'right' : 'wrong',
      sql,
    } as const;
  } catch (error) {
    return { outcome: 'failed', reason: userMessage(error) } as const;
  }
}

withScratchLibrary(main).catch(error => {
  console.error(rawMessage(error));
  process.exitCode = 1;
});
