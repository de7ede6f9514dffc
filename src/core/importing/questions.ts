import { groups } from 'd3-array';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { Column, ColumnQuestion } from '../../ports/records/sheet';
import { t } from '../../i18n';
import { partsOf } from '../storage/typing/readings';
import { choiceOf, type TypeChoice } from './chooseReading';

/** What the cells could not decide. One answer settles all of its columns. */
export interface OpenQuestion {
  columns: number[];
  wording: string;
  answers: { choice: TypeChoice; label: string }[];
}

type Topic = 'date' | 'number' | 'units';

/** date-fns puts a two-digit year within 50 years of this date. */
const REFERENCE_DATE = new Date(2000, 0);

/** One question for each group of columns that have the same possible answers. */
export function openQuestions(columns: readonly Column[]): OpenQuestion[] {
  const ambiguousColumns = columns.flatMap(({ index, name, question }) =>
    question ? { index, name, question } : [],
  );
  const columnGroups = groups(ambiguousColumns, ({ question }) =>
    getChoices(question).join(),
  );

  return columnGroups.map(([, group]) => {
    const [{ name, question }] = group;
    const where = t('importing.question.columns', {
      name,
      count: group.length - 1,
    });

    return {
      columns: group.map(({ index }) => index),
      wording: t(`importing.question.${getTopic(question)}`, {
        example: question.example.trim(),
        where,
      }),
      answers: getChoices(question).map(choice => ({
        choice,
        label: getAnswerLabel(question, choice),
      })),
    };
  });
}

function getChoices({ readings }: ColumnQuestion): TypeChoice[] {
  return readings.map(choiceOf);
}

function getTopic({ readings }: ColumnQuestion): Topic {
  const { kind } = partsOf(readings[0]);
  return kind === 'date' || kind === 'number' ? kind : 'units';
}

function getAnswerLabel(question: ColumnQuestion, choice: TypeChoice): string {
  switch (getTopic(question)) {
    case 'date':
      return getDateLabel(question, choice);
    case 'number':
      return getDecimalMarkLabel(question, choice);
    case 'units':
      return choice === 'text'
        ? t('importing.question.keepText')
        : t('importing.question.ignoreUnits');
  }
}

/** The example as `choice` reads it. It has a year only if that is in question. */
function getDateLabel(question: ColumnQuestion, choice: TypeChoice): string {
  const fields = question.example.match(/\d+/g) ?? [];
  const [day, month, year] = ['d', 'm', 'y'].map(
    letter => fields[choice.indexOf(letter)],
  );

  return getChoices(question).includes('ymd')
    ? format(
        parse(`${day} ${month} ${year}`, 'd M yy', REFERENCE_DATE),
        'd MMM yyyy',
      )
    : format(parse(`${day} ${month}`, 'd M', REFERENCE_DATE), 'd MMMM');
}

function getDecimalMarkLabel(
  { example }: ColumnQuestion,
  choice: TypeChoice,
): string {
  const decimalMark = choice === 'comma' ? /\d,/ : /\d\./;

  return decimalMark.test(example)
    ? t('importing.question.decimals')
    : t('importing.question.thousands');
}
