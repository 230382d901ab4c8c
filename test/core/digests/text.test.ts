import {
  getLeadSentence,
  removeCitationMarkers,
  shortenCompanyName,
  splitCitationSegments,
} from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import { buildDigest } from '../../fixtures/digests';

const { citations } = buildDigest();

describe('splitCitationSegments', () => {
  it('pairs each run of text with the citation after it', () => {
    expect(splitCitationSegments('First [1] and second [2].', citations)).toEqual([
      { text: 'First', citation: citations[0] },
      { text: ' and second', citation: citations[1] },
      { text: '.', citation: null },
    ]);
  });

  it('drops a marker that has no citation', () => {
    expect(splitCitationSegments('Text [9]', citations)).toEqual([
      { text: 'Text', citation: null },
    ]);
  });
});

describe('getLeadSentence', () => {
  it.each([
    ['Stocks rose 0.62% to 6,912.40. The Dow fell.', 'Stocks rose 0.62% to 6,912.40.'],
    ['U.S. Steel rose. Others fell.', 'U.S. Steel rose.'],
    ['Only one sentence [1].\n\nA second paragraph.', 'Only one sentence.'],
  ])('finds the end of the first sentence in %j', (body, expected) => {
    expect(getLeadSentence(body)).toBe(expected);
  });
});

it('removes citation markers with their leading space', () => {
  expect(removeCitationMarkers('One [1] and two [12].')).toBe('One and two.');
});

it.each([
  ['Apple Inc.', 'Apple'],
  ['Amazon.com, Inc.', 'Amazon'],
  ['JPMorgan Chase & Co.', 'JPMorgan Chase'],
  ['The Walt Disney Company', 'Walt Disney'],
  ['Alphabet Inc. Class A Common Stock', 'Alphabet'],
  ['Johnson & Johnson', 'Johnson & Johnson'],
])('shortens the company name %s to %s', (listingName, expected) => {
  expect(shortenCompanyName(listingName)).toBe(expected);
});
