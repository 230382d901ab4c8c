import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant, type IsoDate, type TimeContext } from '../time';

// Hermes on iOS returns wrong Intl date parts for some zones, so dates use explicit UTC offsets.

const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `4:00 PM`. */
export function formatClockTime(instant: Instant, time: TimeContext): string {
  const local = toLocalDate(Date.parse(instant), time);
  const hours = local.getUTCHours();
  const minutes = String(local.getUTCMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** The calendar date of `instant` in the zone of `time`. */
export function getLocalIsoDate(instant: Instant, time: TimeContext): IsoDate {
  return toLocalDate(Date.parse(instant), time).toISOString().slice(0, 10);
}

/** `Fri`. */
export function formatWeekday(date: IsoDate): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? '';
}

/** `Jan`. */
export function formatMonth(date: IsoDate): string {
  return MONTH_NAMES[new Date(date).getUTCMonth()] ?? '';
}

/** `Jan 8`. */
export function formatMonthDay(date: IsoDate): string {
  return `${formatMonth(date)} ${new Date(date).getUTCDate()}`;
}

/** `Jan 8, 2027`. */
export function formatDate(date: IsoDate): string {
  return `${formatMonthDay(date)}, ${date.slice(0, 4)}`;
}

/**
 * The shortest unambiguous form of a past or future `instant`: `4:00 PM` today, `Fri 4:00 PM`
 * within six days, `Jan 8` in the current year, otherwise `Feb 14, 2025`.
 */
export function formatTimestamp(instant: Instant, time: TimeContext): string {
  const local = toLocalDate(Date.parse(instant), time);
  const localNow = toLocalDate(time.now, time);
  const dayDistance = Math.abs(getEpochDay(local) - getEpochDay(localNow));
  if (dayDistance === 0) return formatClockTime(instant, time);

  const date = getLocalIsoDate(instant, time);
  if (dayDistance < 7) return `${formatWeekday(date)} ${formatClockTime(instant, time)}`;
  const isCurrentYear = local.getUTCFullYear() === localNow.getUTCFullYear();
  return isCurrentYear ? formatMonthDay(date) : formatDate(date);
}

/** `Just now`, `12m ago`, `3h ago`, `2d ago`; a date after a week. */
export function formatAge(instant: Instant, time: TimeContext): string {
  const ageMs = time.now - Date.parse(instant);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}m ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}h ago`;
  if (ageMs < 7 * DAY_MS) return `${Math.floor(ageMs / DAY_MS)}d ago`;
  return formatTimestamp(instant, time);
}

/** Returns a Date whose UTC fields hold the local wall-clock time. */
function toLocalDate(epochMs: number, time: TimeContext): Date {
  return new Date(epochMs + time.getUtcOffsetMinutes(epochMs) * MINUTE_MS);
}

function getEpochDay(date: Date): number {
  return Math.floor(date.getTime() / DAY_MS);
}
