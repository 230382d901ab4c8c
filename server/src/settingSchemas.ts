import * as v from 'valibot';

/** A setting is missing or invalid. The message names it and never includes its value. */
export class SettingsError extends Error {}

export function defineUrlSetting(...protocols: string[]) {
  const message = `must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`;
  const hasAllowedProtocol = (text: string): boolean =>
    URL.canParse(text) && protocols.some((protocol) => text.startsWith(`${protocol}://`));
  return v.pipe(v.string(), v.check(hasAllowedProtocol, message));
}

export function defineIntegerSetting(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}

/** A comma-separated list, empty when the setting is absent. */
export function defineListSetting<Item extends v.GenericSchema<string, unknown>>(item: Item) {
  const splitList = (text: string): string[] =>
    text
      .split(',')
      .map((part) => part.trim())
      .filter(Boolean);
  return v.optional(v.pipe(v.string(), v.transform(splitList), v.array(item)), '');
}

export const HttpUrlSetting = defineUrlSetting('http', 'https');
