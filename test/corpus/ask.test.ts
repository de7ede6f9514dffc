import { basename, join } from 'node:path';
import { readQuestionSet } from '../../dev/eval/questionSet';
import { comparableRows } from '../../dev/eval/sameAnswer';
import { importPath } from '../../dev/headless/importPath';
import { linkGroups } from '../../src/core/ask/knowledge/linkGroups';
import { selectsOf } from '../../src/core/ask/query/selects';
import { suggestQuestions } from '../../src/core/ask/suggestions/suggest';
import { openCore } from '../support/core';

const QUESTIONS = join(process.env.CORPUS_DIR, 'ask/defog/questions.jsonl');

const pairOf = (...ends) => ends.sort().join(' = ');

let core;
const folders = [];

beforeAll(async () => {
  core = await openCore();

  for (const [path, questions] of readQuestionSet(QUESTIONS)) {
    const sheetIds = (await importPath(core, path)).map(sheet => sheet.id);
    const scope = await core.ask.queries.describe(sheetIds);

    for (const question of questions) {
      question.checked = await core.ask.queries
        .check(sheetIds, question.sql)
        .catch(error => error);
    }
    folders.push({ name: basename(path), sheetIds, scope, questions });
  }
});

test('all 248 queries pass the guard', () => {
  const questions = folders.flatMap(folder => folder.questions);
  const refused = questions.filter(({ checked }) => !checked.tree);

  expect(questions).toHaveLength(248);
  expect(refused.map(({ id, checked }) => `${id}: ${checked}`)).toEqual([]);
});

test('the queries give their answers', async () => {
  const { queries } = core.ask;
  const wrong = [];

  for (const { sheetIds, questions } of folders) {
    for (const { id, checked, answer } of questions) {
      const got = await queries
        .run(sheetIds, checked.sql)
        .then(file => queries.read(file, { start: 0, end: file.rowCount }))
        .then(({ rows }) => comparableRows(rows).join(), String);

      const expected = comparableRows(answer.rows).join();
      if (got !== expected) {
        wrong.push({ id, got, expected });
      }
    }
  }

  // This one has a tie at its LIMIT, and so more than one right answer.
  expect(wrong.filter(({ id }) => id !== 'instruct_advanced-042')).toEqual([]);
});

test('the links cover 90% of the column pairs that the queries join on', () => {
  const joined = new Set();
  const linked = new Set();
  const covered = new Set();

  for (const { name, scope, questions } of folders) {
    const endOf = (table, column) => `${name}/${table}.${column}`;

    for (const { from, to } of scope.links) {
      linked.add(
        pairOf(endOf(from.table, from.column), endOf(to.table, to.column)),
      );
    }

    for (const group of linkGroups(scope.links)) {
      const ends = group.map(({ table, column }) => endOf(table, column));
      ends.forEach(a => ends.forEach(b => covered.add(pairOf(a, b))));
    }

    questions
      .flatMap(({ checked }) => selectsOf(checked.tree, checked.tables))
      .flatMap(select => select.joins)
      .filter(ends => ends.every(end => end.column))
      .filter(([a, b]) => a.source.table !== b.source.table)
      .forEach(ends =>
        joined.add(
          pairOf(...ends.map(end => endOf(end.source.table.name, end.name))),
        ),
      );
  }

  const missed = [...joined].filter(pair => !covered.has(pair));
  const direct = [...joined].filter(pair => linked.has(pair));
  const unused = [...linked].filter(pair => !joined.has(pair));

  console.log(
    [
      `${joined.size - missed.length} of ${joined.size} joined pairs are covered, ${direct.length} of them by a link of their own. Missed:`,
      ...missed,
      `${unused.length} of ${linked.size} links are joined on by no query, so may be false:`,
      ...unused,
    ].join('\n'),
  );
  expect(1 - missed.length / joined.size).toBeGreaterThanOrEqual(0.9);
});

test('every folder has suggestions that cross sheets, and all of them run', async () => {
  for (const { sheetIds, scope } of folders) {
    const suggestions = suggestQuestions(scope);

    expect(suggestions[0].tables).toHaveLength(2);

    for (const { sql } of suggestions) {
      const { rowCount } = await core.ask.queries.run(sheetIds, sql);
      expect(rowCount).toBeGreaterThan(0);
    }
  }
});
