import { resolveMarketState } from '@tickpane/core';
import { createExchangeCalendar } from '@tickpane/server/market/calendar';
import { listHolidays } from '@tickpane/server/market/holidays';
import { assert, integer, property } from 'fast-check';
import { describe, expect, it } from 'vitest';

const calendar = createExchangeCalendar([]);
const getState = (instant) => calendar.getState(Date.parse(instant));
const getStatus = (instant) => calendar.getStatus(Date.parse(instant));

describe('the exchange calendar', () => {
  it.each([
    ['03:59', 'closed'],
    ['04:00', 'pre'],
    ['09:29', 'pre'],
    ['09:30', 'open'],
    ['15:59', 'open'],
    ['16:00', 'post'],
    ['19:59', 'post'],
    ['20:00', 'closed'],
  ])('at %s on a trading day is %s', (time, expected) => {
    expect(getState(`2027-01-06T${time}-05:00`)).toBe(expected);
  });

  it('follows New York into daylight saving time', () => {
    const opens = ['2027-03-12', '2027-03-15'].map((date) => calendar.getSession(date).open);
    expect(opens).toEqual(['2027-03-12T14:30:00.000Z', '2027-03-15T13:30:00.000Z']);
  });

  it.each(['2027-03-26', '2027-06-18', '2027-07-05', '2027-12-24', '2023-01-02', '2025-01-09'])(
    'is closed on %s',
    (date) => expect(getState(`${date}T16:00Z`)).toBe('closed'),
  );

  it('derives all ten holidays of a year', () => {
    const dates = [...listHolidays(2026).keys()].map((date) => date.slice(5)).sort();
    expect(dates.join(' ')).toBe('01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25');
  });

  it.each(['2008-03-21', '2025-04-18', '2038-04-23', '2049-04-16', '2076-04-17'])(
    'finds Good Friday on %s',
    (date) => expect(listHolidays(Number(date.slice(0, 4))).get(date)).toBe('Good Friday'),
  );

  it('is open on the Friday before a Saturday New Year', () => {
    expect(getState('2027-12-31T15:00-05:00')).toBe('open');
  });

  it.each([
    ['2027-11-26T12:59-05:00', 'open'],
    ['2027-11-26T13:00-05:00', 'post'],
    ['2027-11-26T17:00-05:00', 'closed'],
    ['2028-07-03T13:00-04:00', 'post'],
    ['2026-12-24T13:00-05:00', 'post'],
  ])('on a half day at %s is %s', (instant, expected) => {
    expect(getState(instant)).toBe(expected);
  });

  it('is open at 05:00 on a Saturday in Sydney', () => {
    expect(getState('2027-01-09T05:00+11:00')).toBe('open');
  });

  it('skips a long weekend when naming the next change', () => {
    expect(getStatus('2027-01-15T21:00-05:00').nextChange).toBe('2027-01-19T09:00:00.000Z');
  });

  it('names the next holiday across the end of a year', () => {
    expect(getStatus('2027-12-27T12:00Z').nextHoliday).toEqual({
      date: '2028-01-17',
      name: 'Martin Luther King Jr. Day',
    });
  });

  it('sends a schedule that keeps a cached status correct for four days', () => {
    const fetchTimes = integer({ min: Date.parse('2024-01-01'), max: Date.parse('2034-01-01') });
    const ages = integer({ min: 0, max: 4 * 86_400_000 });
    assert(
      property(fetchTimes, ages, (fetchedAt, ageMs) => {
        const now = fetchedAt + ageMs;
        const { state } = resolveMarketState(calendar.getStatus(fetchedAt), now);
        expect(state).toBe(calendar.getState(now));
      }),
      { seed: 1 },
    );
  });
});
