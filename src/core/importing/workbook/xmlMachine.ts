import { machineOf, type Move } from '../sources/namedStates';

/**
 * The machine boils sheet XML down to a line for each row, and shared strings
 * to a line for each string. XML has no control characters, so they do the
 * marking. `<row r="7"><c r="B7" s="3" t="s"><v>12</v></c></row>` becomes
 * `7`, CELL, `B3s`, VALUE, `12`: in a cell's label, capitals are its column,
 * digits its style and small letters its type, in whatever order they came.
 */
export const MARKS = {
  cell: '\x01',
  value: '\x02',
  lineFeed: '\x03',
  carriageReturn: '\x04',
  /** An ampersand that starts no entity. */
  ampersand: '\x05',
  /** Follows the two brackets that end a CDATA section. */
  sectionEnd: '\x06',
} as const;

/** `phonetic` is the reading aid that Japanese text carries, which is left out. */
type Zone = 'markup' | 'text' | 'phonetic';

type State =
  | { in: 'content' | 'tagStart' | 'declaration' | 'sectionStart'; zone: Zone }
  | { in: 'comment' | 'section'; zone: Zone; closers: number }
  | { in: 'openingName' | 'closingName'; zone: Zone; name: string }
  | Tag
  | { in: 'done' };

/** Inside an opening tag. `attribute` is `/` once the tag closes itself. */
type Tag = {
  in: 'tag';
  zone: Zone;
  name: string;
  attribute: string;
  quote: string;
};

const ELEMENTS = ['row', 'c', 'v', 'is', 't', 'si', 'rPh', 'sheetData', 'sst'];
const UNKNOWN = '?';

const OPENING_MARKS: Record<string, string | undefined> = {
  c: MARKS.cell,
  v: MARKS.value,
  is: MARKS.value,
  si: MARKS.value,
};

/** The characters that are kept of each attribute. */
const KEPT: Record<string, RegExp | undefined> = {
  'row r': /\d/,
  'c r': /[A-Z]/,
  'c s': /\d/,
  'c t': /[a-z]/,
};

/** These include the letters of the attribute names in KEPT. */
const NAME_CHARACTERS = new Set(ELEMENTS.join(''));

const CHARACTER_CLASSES = [
  ...`<>/!?-[]&:="' \t\r\n`,
  ...NAME_CHARACTERS,
  '0123456789',
  ...['ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'abcdefghijklmnopqrstuvwxyz'].map(letters =>
    [...letters].filter(letter => !NAME_CHARACTERS.has(letter)).join(''),
  ),
];

export const xmlMachine = machineOf<State>(
  content('markup'),
  CHARACTER_CLASSES,
  move,
);

/** Whether the machine has passed the end of the rows or strings. */
export function hasFinished(state: number): boolean {
  return xmlMachine().states[state].in === 'done';
}

function move(state: State, char: string): Move<State> {
  switch (state.in) {
    case 'content':
      return char === '<'
        ? silently({ in: 'tagStart', zone: state.zone })
        : { next: state, write: textFor(state.zone, char) };
    case 'tagStart':
      return atTagStart(state.zone, char);
    case 'openingName':
      return inOpeningName(state.zone, state.name, char);
    case 'closingName':
      return char === '>'
        ? close(state.zone, state.name)
        : silently({ ...state, name: nameAfter(state.zone, state.name, char) });
    case 'tag':
      return state.quote ? inAttributeValue(state, char) : inTag(state, char);
    case 'declaration':
      return silently(
        char === '-'
          ? { in: 'comment', zone: state.zone, closers: 0 }
          : char === '['
            ? { in: 'sectionStart', zone: state.zone }
            : tag(state.zone, UNKNOWN),
      );
    case 'sectionStart':
      return silently(
        char === '[' ? { in: 'section', zone: state.zone, closers: 0 } : state,
      );
    case 'comment':
    case 'section':
      return inCommentOrSection(state, char);
    case 'done':
      // Cuts stay on offer, since merges and links may run on for megabytes.
      return { ...silently(state), endsRecord: char === '>' };
  }
}

function atTagStart(zone: Zone, char: string): Move<State> {
  if (char === '/') {
    return silently({ in: 'closingName', zone, name: '' });
  }
  return char === '!'
    ? silently({ in: 'declaration', zone })
    : inOpeningName(zone, '', char);
}

function inOpeningName(zone: Zone, name: string, char: string): Move<State> {
  if (!/[\s/>]/.test(char)) {
    return silently({
      in: 'openingName',
      zone,
      name: nameAfter(zone, name, char),
    });
  }

  const opened = tag(zone, ELEMENTS.includes(name) ? name : UNKNOWN);
  return { next: inTag(opened, char).next, write: OPENING_MARKS[name] ?? '' };
}

/** Follows a name for as long as it could be one that matters, less any prefix. */
function nameAfter(zone: Zone, name: string, char: string): string {
  if (char === ':') {
    return '';
  }

  const longer = name + char.trim();
  const expected = { markup: ELEMENTS, text: ['v', 't'], phonetic: ['rPh'] }[
    zone
  ];
  return expected.some(element => element.startsWith(longer))
    ? longer
    : UNKNOWN;
}

function inTag(state: Tag, char: string): Move<State> {
  const { zone, name, attribute } = state;

  if (char === '>') {
    return attribute === '/'
      ? close(zone, name)
      : silently(content(zoneInside(zone, name)));
  }
  if (char === '"' || char === "'") {
    return silently({ ...state, quote: char });
  }
  if (/[\s=]/.test(char)) {
    return silently(state);
  }

  const matters = char === '/' || KEPT[`${name} ${attribute}${char}`];
  return silently({ ...state, attribute: matters ? char : UNKNOWN });
}

function inAttributeValue(state: Tag, char: string): Move<State> {
  if (char === state.quote) {
    return silently(tag(state.zone, state.name));
  }

  const isKept = KEPT[`${state.name} ${state.attribute}`]?.test(char);
  return { next: state, write: isKept ? char : '' };
}

function inCommentOrSection(
  state: Extract<State, { closers: number }>,
  char: string,
): Move<State> {
  const isText = state.in === 'section' && state.zone === 'text';

  if (char === '>' && state.closers === 2) {
    return { next: content(state.zone), write: isText ? MARKS.sectionEnd : '' };
  }

  const isCloser = char === (state.in === 'section' ? ']' : '-');
  const literal = char === '&' ? MARKS.ampersand : textFor('text', char);

  return {
    next: { ...state, closers: isCloser ? Math.min(state.closers + 1, 2) : 0 },
    write: isText ? literal : '',
  };
}

function close(zone: Zone, name: string): Move<State> {
  if (name === 'sheetData' || name === 'sst') {
    return silently({ in: 'done' });
  }
  if (name === 'row' || name === 'si') {
    return { next: content('markup'), write: '\n', endsRecord: true };
  }
  return silently(content(ELEMENTS.includes(name) ? 'markup' : zone));
}

function zoneInside(zone: Zone, name: string): Zone {
  if (name === 'rPh') {
    return 'phonetic';
  }
  return name === 'v' || name === 't' ? 'text' : zone;
}

function textFor(zone: Zone, char: string): string {
  return zone === 'text'
    ? char.replace('\n', MARKS.lineFeed).replace('\r', MARKS.carriageReturn)
    : '';
}

function content(zone: Zone): State {
  return { in: 'content', zone };
}

function tag(zone: Zone, name: string): Tag {
  return { in: 'tag', zone, name, attribute: '', quote: '' };
}

function silently(next: State): Move<State> {
  return { next, write: '' };
}
