import { DAY_MS, type IsoDate } from '@tickpane/core';

// The rules are those of NYSE Rule 7.2. Dates are handled as UTC midnights.

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;
const FIRST_JUNETEENTH_YEAR = 2022;

/** Past closures that no rule predicts. `MARKET_CLOSURES` adds to them. */
export const UNSCHEDULED_CLOSURES: readonly IsoDate[] = ['2018-12-05', '2025-01-09'];

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function isWeekend(date: IsoDate): boolean {
  return [SATURDAY, SUNDAY].includes(getWeekday(date));
}

/** Holiday names by the date on which the exchange observes them. */
export function listHolidays(year: number): Map<IsoDate, string> {
  const holidays = new Map([
    [findWeekdayFrom(`${year}-01-15`, MONDAY), 'Martin Luther King Jr. Day'],
    [findWeekdayFrom(`${year}-02-15`, MONDAY), 'Presidents’ Day'],
    [addDays(computeEaster(year), -2), 'Good Friday'],
    [findWeekdayFrom(`${year}-05-25`, MONDAY), 'Memorial Day'],
    [getObservedDate(`${year}-07-04`), 'Independence Day'],
    [findWeekdayFrom(`${year}-09-01`, MONDAY), 'Labor Day'],
    [getThanksgiving(year), 'Thanksgiving'],
    [getObservedDate(`${year}-12-25`), 'Christmas'],
  ]);
  if (year >= FIRST_JUNETEENTH_YEAR) holidays.set(getObservedDate(`${year}-06-19`), 'Juneteenth');
  // The exchange stays open on December 31, which ends an accounting year.
  if (getWeekday(`${year}-01-01`) !== SATURDAY) {
    holidays.set(getObservedDate(`${year}-01-01`), 'New Year’s Day');
  }
  return holidays;
}

/** Whether `tradingDate`, which must be a trading day, ends at 13:00. */
export function isEarlyClose(tradingDate: IsoDate): boolean {
  const year = getYear(tradingDate);
  const earlyCloses = [`${year}-07-03`, addDays(getThanksgiving(year), 1), `${year}-12-24`];
  return earlyCloses.includes(tradingDate);
}

export function getYear(date: IsoDate): number {
  return new Date(date).getUTCFullYear();
}

function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

function getThanksgiving(year: number): IsoDate {
  return findWeekdayFrom(`${year}-11-22`, THURSDAY);
}

function findWeekdayFrom(earliestDate: IsoDate, weekday: number): IsoDate {
  return addDays(earliestDate, (weekday - getWeekday(earliestDate) + 7) % 7);
}

function getObservedDate(date: IsoDate): IsoDate {
  if (getWeekday(date) === SATURDAY) return addDays(date, -1);
  return getWeekday(date) === SUNDAY ? addDays(date, 1) : date;
}

/** Lichtenberg's form of Gauss's algorithm: the first Sunday after the Paschal full moon. */
function computeEaster(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const lunarShift = 15 + Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + lunarShift) % 30;
  const correction = Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);
  const fullMoon = addDays(`${year}-03-21`, moonOffset - correction);
  return findWeekdayFrom(addDays(fullMoon, 1), SUNDAY);
}
