import {
  insertReference,
  openCall,
  suggestionsFor,
} from '../../../src/core/formulas/writing/typing';

/** `|` marks the caret. */
function typing(text) {
  const caret = text.indexOf('|');
  return { text: text.replace('|', ''), start: caret, end: caret };
}

const marked = ({ text, start }) =>
  `${text.slice(0, start)}|${text.slice(start)}`;

test.each([
  ['=|', 'B2', '=B2|'],
  ['=1+|*2', 'B2', '=1+B2|*2'],
  ['=A1|', 'B2', '=B2|'],
  ['=IF(A1|', 'B2', '=IF(B2|'],
  ['=SUM(B2|', 'B9', '=SUM(B2:B9|'],
  ['=SUM(B2:B9|)', 'B7', '=SUM(B2:B7|)'],
  ['=SUM(B2|', 'C:C', '=SUM(C:C|'],
  ['=VLOOKUP(A1,rates!A:A|', 'C:C', '=VLOOKUP(A1,rates!A:C|'],
])('in %s a tap on %s gives %s', (before, tapped, after) => {
  expect(marked(insertReference(typing(before), tapped))).toBe(after);
});

test.each(['plain +|', '=SUM(A1)|', '="a+|', '=12|'])(
  'in %s a tap inserts nothing',
  before => {
    expect(insertReference(typing(before), 'B2')).toBe(null);
  },
);

test('suggestions complete functions and sheets', () => {
  const suggestions = suggestionsFor(typing('=1+sumi|'), [
    'Sumi inks',
    'rates',
  ]);

  expect(suggestions.map(({ accepted }) => marked(accepted))).toEqual([
    '=1+SUMIFS(|',
    '=1+SUMIF(|',
    "=1+'Sumi inks'!|",
  ]);
});

test.each([
  ['=IF(A1,SUM(1,2),(1+|', 'IF', '[if_false]'],
  ['=LEFT("a,b|', 'LEFT', 'text'],
  ['=sumifs(A:A,B:B,1,C:C,2,|', 'SUMIFS', 'range'],
])('in %s the caret is in %s, at %s', (before, name, argument) => {
  const call = openCall(typing(before));
  expect([call.name, call.argumentNames[call.current]]).toEqual([
    name,
    argument,
  ]);
});
