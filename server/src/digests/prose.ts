import { formatPercent, getDirection, type Decimal } from '@tickpane/core';
import { Big } from 'big.js';
import { DateTime } from 'luxon';

import type { SessionMoment } from './schedule';

interface NamedMove {
  readonly name: string;
  readonly changePct: Decimal;
}

/** Ordered by size. Each size has several verbs so that a list does not repeat one. */
export const MOVE_VERBS = [
  { minPercent: 4, up: ['jumped', 'surged'], down: ['tumbled', 'sank'] },
  { minPercent: 2, up: ['climbed', 'advanced'], down: ['dropped', 'slid'] },
  { minPercent: 0.25, up: ['rose', 'gained', 'added'], down: ['fell', 'lost', 'declined'] },
  { minPercent: 0, up: ['edged up', 'inched up'], down: ['slipped', 'eased'] },
];

const COUNT_WORDS = 'none one two three four five six seven eight nine ten'.split(' ');

// The British list format is the one without a serial comma, as in news writing.
const LIST_FORMAT = new Intl.ListFormat('en-GB');

export function joinList(items: readonly string[]): string {
  return LIST_FORMAT.format(items);
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCount(count: number): string {
  return COUNT_WORDS[count] ?? String(count);
}

/** Unsigned, for a sentence whose verb gives the direction. */
export function formatMagnitude(changePct: Decimal): string {
  return formatPercent(new Big(changePct).abs().toFixed());
}

/** `gained 0.62%`. Different values of `variantIndex` select different verbs. */
export function describeMove(changePct: Decimal, variantIndex = 0): string {
  const direction = getDirection(changePct);
  const size = MOVE_VERBS.find(({ minPercent }) => Math.abs(Number(changePct)) >= minPercent);
  if (direction === 'flat' || !size) return 'was unchanged';
  const verbs = size[direction];
  return `${verbs[variantIndex % verbs.length]} ${formatMagnitude(changePct)}`;
}

/** `the Nasdaq gained 0.98% and the Dow rose 0.31%`. */
export function describeMoves(moves: readonly NamedMove[], firstVariantIndex = 0): string {
  return joinList(
    moves.map(
      (move, index) => `${move.name} ${describeMove(move.changePct, firstVariantIndex + index)}`,
    ),
  );
}

/** `up 0.62%`, `down 0.62%` or `unchanged`. */
export function describeChange(changePct: Decimal): string {
  const direction = getDirection(changePct);
  return direction === 'flat' ? 'unchanged' : `${direction} ${formatMagnitude(changePct)}`;
}

/** `on Wednesday`, `by midday on Wednesday` or `on Wednesday morning`. */
export function describeMoment({ session, phase }: SessionMoment): string {
  const day = `on ${DateTime.fromISO(session.date, { locale: 'en-US' }).weekdayLong}`;
  if (phase === 'close') return day;
  return phase === 'midday' ? `by midday ${day}` : `${day} ${phase}`;
}

/** Keeps external text from forming a citation marker, a paragraph break or a closing quote. */
export function sanitizeText(text: string): string {
  return text
    .replace(/[\s\p{C}]+/gu, ' ')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/(?<=^|[ (])['"“]/g, '‘')
    .replace(/['"“”]/g, '’')
    .trim();
}
