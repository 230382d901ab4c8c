export interface Token {
  /** As typed. */
  readonly text: string;
  readonly lowercase: string;
  /** The characters between the previous token and this one. */
  readonly separator: string;
  /** Forms one word with the previous token, as in `BRK-B`, `3M` and `7203.T`. */
  readonly isAttached: boolean;
}

const TOKEN_PATTERN = new RegExp(
  [
    /\d+(?:[.,]\d+)*|(?<![\p{L}.])\.\d+/u, // 1,250.50 or .5
    /[$^']?\p{L}+(?:&\p{L}+)*/u, // above, $AAPL, ^GSPC, AT&T or 's
    /[<>]=?|=[<>=]?/u,
    /(?<!\d)-(?=\p{Sc}?\.?\d|$)/u, // A minus sign, as opposed to a hyphen
    /[^\s."'()\-\uFE0F]/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gu',
);

export function tokenizeText(sentence: string): Token[] {
  const text = sentence
    .normalize('NFKC')
    .replace(/[‘’`]/g, "'")
    .replace(/[“”]|(?<!\p{L})'(?!([sdmt]|ll)\b)/gu, '"')
    .replace(/[−–]/g, '-')
    .replace(/->|→/g, ' to ');

  let previousEndIndex = 0;
  return [...text.matchAll(TOKEN_PATTERN)].map(({ 0: match, index }) => {
    const separator = text.slice(previousEndIndex, index);
    previousEndIndex = index + match.length;
    const isAttached = /[\p{L}\d][.-]?$/u.test(text.slice(0, index)) && /^[\p{L}\d]/u.test(match);
    return { text: match, lowercase: match.toLowerCase(), separator, isAttached };
  });
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ text, separator }, index) => (index > 0 ? separator + text : text)).join('');
}

/** The form in which phrase tables are keyed: lowercase tokens separated by single spaces. */
export function getPhraseKey(tokens: readonly Token[]): string {
  return tokens.map(({ lowercase }) => lowercase).join(' ');
}

/** Maps each phrase of each comma-separated list to that list's value. */
export function buildPhraseTable<Value>(
  groups: readonly (readonly [Value, string])[],
): Map<string, Value> {
  return new Map(
    groups.flatMap(([value, phrases]) =>
      phrases.split(/,\s+/).map((phrase) => [getPhraseKey(tokenizeText(phrase)), value] as const),
    ),
  );
}

export interface Match<Value> {
  readonly value: Value;
  readonly tokenCount: number;
}

const MAX_PHRASE_TOKEN_COUNT = 5;

/** The longest phrase of `table` with which `tokens` starts. */
export function matchPhrase<Value>(
  tokens: readonly Token[],
  table: ReadonlyMap<string, Value>,
): Match<Value> | null {
  for (let count = Math.min(MAX_PHRASE_TOKEN_COUNT, tokens.length); count > 0; count--) {
    const value = table.get(getPhraseKey(tokens.slice(0, count)));
    if (value !== undefined) return { value, tokenCount: count };
  }
  return null;
}
