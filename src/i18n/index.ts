import { accountText } from './en/account';
import { alertsText } from './en/alerts';
import { commonText } from './en/common';
import { digestsText } from './en/digests';
import { marketText } from './en/market';
import { portfolioText } from './en/portfolio';
import { settingsText } from './en/settings';
import { transferText } from './en/transfer';
import { watchlistsText } from './en/watchlists';
import { widgetsText } from './en/widgets';

const TEXT = {
  ...commonText,
  ...accountText,
  ...alertsText,
  ...digestsText,
  ...marketText,
  ...portfolioText,
  ...settingsText,
  ...transferText,
  ...watchlistsText,
  ...widgetsText,
};

export type TextKey = keyof typeof TEXT;

type StripOneSuffix<Key> = Key extends `${infer Base}.one` ? Base : never;
type PluralKey = StripOneSuffix<TextKey>;
type Placeholders = Readonly<Record<string, string | number>>;

/** Looks up `key` and fills its `{placeholders}`. Values are inserted literally, in one pass. */
export function getText(key: TextKey, placeholders: Placeholders = {}): string {
  return TEXT[key].replace(/\{(\w+)\}/g, (match, name: string) =>
    String(placeholders[name] ?? match),
  );
}

/** Selects `<key>.one` or `<key>.other`, and fills `{count}`. */
export function getPluralText(key: PluralKey, count: number, placeholders?: Placeholders): string {
  return getText(`${key}.${count === 1 ? 'one' : 'other'}`, { count, ...placeholders });
}
