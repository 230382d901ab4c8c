import { formatAge, formatTimestamp } from '@tickpane/core';
import { IANAZone } from 'luxon';
import { describe, expect, it } from 'vitest';

function buildTimeContext(now: string, zoneName = 'America/New_York') {
  const zone = IANAZone.create(zoneName);
  return { now: Date.parse(now), getUtcOffsetMinutes: (epochMs) => zone.offset(epochMs) };
}

describe('formatTimestamp', () => {
  const fridayClose = '2027-01-08T21:00:00Z';

  it.each([
    ['the same day', '2027-01-09T04:59:00Z', '4:00 PM'],
    ['Saturday', '2027-01-09T15:00:00Z', 'Fri 4:00 PM'],
    ['the next Friday', '2027-01-15T15:00:00Z', 'Jan 8'],
    ['a later year', '2028-02-01T15:00:00Z', 'Jan 8, 2027'],
  ])("shows Friday's close on %s", (_label, now, expected) => {
    expect(formatTimestamp(fridayClose, buildTimeContext(now))).toBe(expected);
  });

  it("uses the reader's time zone", () => {
    const sydneyTime = buildTimeContext('2027-01-09T00:00:00Z', 'Australia/Sydney');
    expect(formatTimestamp(fridayClose, sydneyTime)).toBe('8:00 AM');
  });

  it('keeps the wall-clock time across a daylight-saving change', () => {
    const sundayTime = buildTimeContext('2027-03-14T16:00:00Z');
    expect(formatTimestamp('2027-03-12T21:00:00Z', sundayTime)).toBe('Fri 4:00 PM');
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-01-08T12:00:30Z', 'Just now'],
    ['2027-01-08T11:48:00Z', '12m ago'],
    ['2027-01-08T09:00:00Z', '3h ago'],
    ['2027-01-06T09:00:00Z', '2d ago'],
  ])('shows %s as %s', (instant, expected) => {
    expect(formatAge(instant, buildTimeContext('2027-01-08T12:00:00Z'))).toBe(expected);
  });
});
