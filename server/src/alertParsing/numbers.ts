import { parseThreshold } from '@tickpane/core';
import { Big } from 'big.js';

import type { Match, Token } from './tokens';

type Words = readonly string[];

const ONES = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Largest first. */
const SCALES = [
  { size: 1e6, names: ['million', 'mil', 'm'] },
  { size: 1e3, names: ['thousand', 'grand', 'k'] },
  { size: 100, names: ['hundred'] },
];

const MAX_NUMBER_TOKEN_COUNT = 12;

export interface ParsedNumber {
  readonly value: Big;
  /** Spoken without a scale word: "two fifty" is read as 250 but can also mean 2.50. */
  readonly isScaleImplied: boolean;
}

/** The longest number with which `tokens` starts: `1,250.50`, `6.5k`, `two and a half`. */
export function matchNumber(tokens: readonly Token[]): Match<ParsedNumber> | null {
  const words = tokens.slice(0, MAX_NUMBER_TOKEN_COUNT).map(({ lowercase }) => lowercase);
  if (!canStartNumber(words[0] ?? '')) return null;
  for (; words.length > 0; words.pop()) {
    const exactValue = parseScaledNumber(words);
    const value = exactValue ?? parseImpliedHundreds(words);
    if (value) return { value: { value, isScaleImplied: !exactValue }, tokenCount: words.length };
  }
  return null;
}

function canStartNumber(word: string): boolean {
  return /^([\d.]|(a|half|point)$)/.test(word) || ONES.includes(word) || TENS.includes(word);
}

/** Parses `<multiplier> <scale> [and] <remainder>` recursively, from the largest scale down. */
function parseScaledNumber(words: Words, scaleIndex = 0): Big | null {
  const scale = SCALES[scaleIndex];
  if (!scale) return parseDecimal(words);
  const index = words.findIndex((word) => scale.names.includes(word));
  if (index < 0) return parseScaledNumber(words, scaleIndex + 1);

  const multiplierWords = index === 1 && words[0] === 'a' ? ['one'] : words.slice(0, index);
  const product = parseScaledNumber(multiplierWords, scaleIndex + 1)?.times(scale.size);
  if (!product || index === words.length - 1) return product ?? null;

  // Only spelled-out numbers have a remainder: "100k and 90" is two numbers.
  if (/\d/.test(words.join(''))) return null;
  const remainderWords = words.slice(words[index + 1] === 'and' ? index + 2 : index + 1);
  const remainder = parseScaledNumber(remainderWords, scaleIndex + 1);
  return remainder?.lt(scale.size) ? product.plus(remainder) : null;
}

function parseDecimal(words: Words): Big | null {
  if (words.length === 1 && /\d/.test(words.join(''))) return toBig(parseThreshold(words.join('')));

  const text = words
    .join(' ')
    .replace(/^(a )?half$/, 'point five')
    .replace(/ and a half$/, ' point five')
    .replace(/^point /, 'zero point ');
  const [whole = '', fraction, ...extraParts] = text.split(' point ');
  const wholeDigits = parseBelowHundred(whole.split(' '));
  if (wholeDigits === null || extraParts.length > 0) return null;
  if (fraction === undefined) return new Big(wholeDigits);

  const fractionWords = fraction.replace(/\boh\b/g, 'zero').split(' ');
  const fractionDigits =
    parseBelowHundred(fractionWords) ?? fractionWords.map((word) => ONES.indexOf(word)).join('');
  return toBig(parseThreshold(`${wholeDigits}.${fractionDigits}`));
}

/** `two fifty`, `one eighty five`, `two oh five`. */
function parseImpliedHundreds([first = '', ...rest]: Words): Big | null {
  const hundreds = ONES.indexOf(first);
  const hasZeroTens = rest[0] === 'oh';
  const remainder = parseBelowHundred(hasZeroTens ? rest.slice(1) : rest);
  if (hundreds < 1 || remainder === null || hasZeroTens !== remainder < 10) return null;
  return new Big(hundreds * 100 + remainder);
}

function parseBelowHundred([first = '', second, ...rest]: Words): number | null {
  if (ONES.includes(first)) return second === undefined ? ONES.indexOf(first) : null;
  if (!TENS.includes(first) || rest.length > 0) return null;
  const ones = second === undefined ? 0 : ONES.indexOf(second);
  return ones >= 0 && ones < 10 ? (TENS.indexOf(first) + 2) * 10 + ones : null;
}

function toBig(digits: string | null): Big | null {
  return digits === null ? null : new Big(digits);
}
