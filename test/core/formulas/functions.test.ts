import { FUNCTIONS } from '../../../src/core/formulas/functions';
import { functionsIn } from '../../../src/core/formulas/syntax/parseFormula';
import { openCore } from '../../support/core';
import { openSheet } from '../editing/openSheet';

const TABLE = `item,units,price,sold,zip,paid
Oak lamp,3,19.99,2024-01-31 08:30:15,12345,true
Desk,0,250.00,2024-02-29 23:59:59,02134,false
oak LAMP,-10,n/a,,12345,true
,2,0.10,2023-12-31 00:00:00,N1 9GU,
`;

/** Each formula with what it gives for row 1. `@` stands for the row's number. */
const EXAMPLES = [
  ['B@*C@-1', '58.97'],
  ['-B@^2+50%', '9.5'],
  ['C@/B@>6', 'TRUE'],
  ['A@&B@&F@', 'Oak lamp3TRUE'],
  ['(E@="12345")&(E@=12345)&(A@<"p")', 'TRUETRUETRUE'],
  ['IF(D@,D@+1,"")', '2024-02-01 08:30:15'],

  ['SUM(B@:C@,1)+SUM(C:C)', '294.08'],
  ['AVERAGE(B@:C@)', '11.495'],
  ['MAX(B@,0)-MIN(B@:C@,1)', '2'],
  ['COUNT(A@:D@)&COUNTA(A@:F@)&COUNTBLANK(A@:F@)', '360'],
  ['PRODUCT(B@,2)+SUMPRODUCT((A:A="oak lamp")*B:B)', '-1'],
  ['STDEV.S(B@,5,7)+STDEV.P(B@,5)+VAR.S(B@,5)+VAR.P(B@,7)', '9'],
  ['MEDIAN(B@,1,9,5)+LARGE(B@:C@,1)+SMALL(B:B,2)', '23.99'],
  ['PERCENTILE.INC(B:B,0.5)+QUARTILE.INC(B:B,4)+MODE.SNGL(E:E)', '12349'],
  ['RANK.EQ(B@,B:B)&RANK(B@,B:B,1)', '14'],

  ['COUNTIF(A:A,A@)&COUNTIF(E:E,E@)&COUNTIF(B:B,B@)', '221'],
  ['COUNTIF(B@:C@,">2")', '2'],
  ['COUNTIFS(A:A,"*lamp",F:F,F@)', '2'],
  ['SUMIF(A:A,A@,B:B)', '-7'],
  ['SUMIFS(C:C,D:D,">=2024-01-01",B:B,B@)', '19.99'],
  ['AVERAGEIF(E:E,E@,B:B)+AVERAGEIFS(C:C,B:B,B@)', '16.49'],
  ['MAXIFS(B:B,A:A,A@)-MINIFS(B:B,A:A,"<>Desk")', '13'],

  ['IF(B@>0,C@/B@,"none")', '6.66333333333333'],
  ['IFS(B@>2,"many",B@>0,"few")', 'many'],
  ['SWITCH(B@,0,"zero",3,"three","other")&CHOOSE(B@,"a","b","c")', 'threec'],
  ['IFERROR(1/B@>0,"-")&IFNA(NA(),"?")', 'TRUE?'],
  [
    'AND(B@>0,TRUE())&OR(A@={"x","desk"},FALSE())&XOR(F@,B@)&NOT(F@)',
    'TRUEFALSEFALSEFALSE',
  ],
  [
    'ISBLANK(A@)&ISNUMBER(C@)&ISTEXT(E@)&ISERROR(1/B@)&ISNA(B@)',
    'FALSETRUEFALSEFALSEFALSE',
  ],

  ['VLOOKUP(A@,A:D,4,FALSE)', '2024-01-31 08:30:15'],
  ['VLOOKUP(B@,{0,"low";3,"high"},2)', 'high'],
  ['HLOOKUP(B@,{2,3;"two","three"},2,0)&LOOKUP(C@,{0,10},{"a","b"})', 'threeb'],
  ['XLOOKUP(E@,E:E,B:B,"none",0,-1)&XLOOKUP(B@+1,B:B,A:A,"none",1)', '-10none'],
  ['INDEX(A:C,MATCH(B@,B:B,0),3)&INDEX(A@:C@,2)', '19.993'],
  ['ROW(A@)&COLUMN(C@)&ROWS(A:A)&COLUMNS(A:C)', '1343'],

  ['ROUND(C@,1)+ROUNDUP(B@/7,2)+ROUNDDOWN(C@,-1)+TRUNC(C@)+INT(-C@)', '29.43'],
  ['FLOOR(C@,0.5)+CEILING(B@,5)+MROUND(C@,3)', '45.5'],
  ['ABS(B@)*SIGN(B@)+MOD(-7,B@)+QUOTIENT(7,B@)', '7'],
  [
    'ROUND(POWER(B@,2)+SQRT(B@+1)+LN(EXP(B@))+LOG10(100)+LOG(9,B@)+PI(),2)',
    '21.14',
  ],
  ['ROUND(PMT(B@/100,12,1000),2)', '-100.46'],

  ['LEFT(A@,B@)&RIGHT(A@)&MID(A@,2,B@)&LEN(A@)', 'Oakpak 8'],
  [
    'UPPER(A@)&LOWER(A@)&PROPER(A@)&TRIM(" a  "&B@)',
    'OAK LAMPoak lampOak Lampa 3',
  ],
  [
    'REPLACE(A@,1,B@,"Elm")&REPT("!",B@)&SUBSTITUTE(A@,"a","_",2)',
    'Elm lamp!!!Oak l_mp',
  ],
  ['FIND("a",A@,3)&SEARCH("L?M",A@)&EXACT(A@,"oak lamp")', '65FALSE'],
  ['TEXTBEFORE(A@," ")&TEXTAFTER(A@,"a",-1,0,0,"-")', 'Oakmp'],
  [
    'CONCAT(A@:B@)&CONCATENATE(E@,"/")&TEXTJOIN("-",TRUE,A@,B:B)',
    'Oak lamp312345/Oak lamp-3-0--10-2',
  ],
  ['VALUE(E@)+VALUE("$1,000.50")', '13345.5'],
  ['TEXT(D@,"ddd d mmm yyyy h:mm AM/PM")', 'Wed 31 Jan 2024 8:30 AM'],
  [
    'TEXT(C@*100,"$#,##0.00")&TEXT(B@,"000")&TEXT(B@/8,"0.0%")',
    '$1,999.0000337.5%',
  ],

  ['DATE(YEAR(D@),MONTH(D@)+B@,DAY(D@))', '2024-05-01'],
  ['TIME(HOUR(D@),MINUTE(D@),SECOND(D@)+1)', '08:30:16'],
  ['EDATE(D@,1)', '2024-02-29'],
  ['DAYS(EOMONTH(D@,B@),DATEVALUE("1 Apr 2024"))', '29'],
  ['WEEKDAY(D@,2)&WEEKNUM(D@)&DATEDIF(D@,"2025-03-01","M")', '3513'],
  ['NETWORKDAYS(D@,"2024-02-09",{"2024-02-05"})', '7'],
  ['AND(TODAY()>D@,NOW()>=TODAY())', 'TRUE'],
];

let services;
let sheet;
beforeAll(async () => {
  services = await openCore();
  sheet = await openSheet(services, TABLE);
});

const inRow = (formula, row) => `=${formula.replaceAll('@', row + 1)}`;

test.each(EXAMPLES)(
  '%s gives %s, in a cell and down a column',
  async (formula, expected) => {
    const rows = [0, 1, 2, 3];
    const draft = { name: 'result', formula: inRow(formula, 0) };

    const cells = await Promise.all(
      rows.map(row => sheet.calculate(inRow(formula, row))),
    );
    const column = await services.editor.columns.preview(sheet.id, draft, rows);

    expect(cells[0]).toBe(expected);
    expect(column.map(result => result.text)).toEqual(cells);
  },
);

test('the examples use every function', () => {
  const used = EXAMPLES.flatMap(([formula]) => functionsIn(inRow(formula, 0)));
  expect([...FUNCTIONS.keys()].filter(name => !used.includes(name))).toEqual(
    [],
  );
});

test.each([
  ['=1/B2', '#DIV/0!', /divided by zero/],
  ['=SUMM(B:B)', '#NAME?', /no function named SUMM/],
  ['=IF(A1=Desk,1,0)', '#NAME?', /“Desk”/],
  ['=VLOOKUP("x",A:B,2,0)', '#N/A', /not found/],
  ['=INDEX(A:B,1,3)', '#REF!', /outside the range/],
  ['=missing!A1', '#REF!', /not in this folder/],
  ['=C3+1', '#VALUE!', /number is needed/],
  ['=B:B*2', '#VALUE!', /many values/],
  ['=SQRT(B3)', '#NUM!', /outside the range/],
  ['=1E300*1E300', '#NUM!', /too large/],
  ['=REPT("x",2E9)', '#VALUE!', /longer than/],
])('%s is %s, with its reason', async (formula, code, reason) => {
  const { typed } = await services.editor.calculate(sheet.id, formula);
  expect(typed).toEqual({
    kind: 'error',
    code,
    reason: expect.stringMatching(reason),
  });
});

test.each([
  ['=sum(b1:b5000000', '-5'],
  ['=ROWS($A$2000000:A50000000)', '48000001'],
  ['=COUNTIF(A:A,“desk”)', '1'],
  ['="A1 \'); step0"&1', "A1 '); step01"],
  ['=0.1+0.2=0.3', 'TRUE'],
  ['=1000.1-1000.05', '0.05'],
  ['=ROUND(1.005,2)', '1.01'],
  ['=TEXT(1.25,"# ?/?")', '1 1/4'],
])('%s is %s', async (formula, expected) => {
  expect(await sheet.calculate(formula)).toBe(expected);
});

test.each([
  ['=1+', /incomplete/],
  ['=SUM(B1;B2)', /commas, not semicolons/],
  ['=ROUND(1)', /ROUND\(number, digits\)/],
  [`=${'1+'.repeat(5000)}1`, /at most 8,192/],
])(
  'a formula that cannot be read is refused (%#)',
  async (formula, message) => {
    await expect(sheet.set('A1', formula)).rejects.toThrow(message);
  },
);

test('SQL grows in step with nesting', async () => {
  const query = jest.spyOn(services.database, 'query');

  async function sqlLength(depth) {
    const formula = `=${'IFERROR(ROUND('.repeat(depth)}C1${'+1,2),0)'.repeat(depth)}`;
    const [{ text }] = await services.editor.columns.preview(
      sheet.id,
      { name: 'x', formula },
      [0],
    );

    expect(Number(text)).toBeCloseTo(19.99 + depth);
    return (query.mock.lastCall[0] as string).length;
  }

  expect(await sqlLength(12)).toBeLessThan(2.1 * (await sqlLength(6)));
});
