import { NEW_YORK_TIME_ZONE } from '../calendar';
import type { QuoteRow } from './fields';

/** Display names by the vendor's exchange code, for venues that keep the US equity hours. */
const US_EXCHANGES = {
  NMS: 'Nasdaq',
  NGM: 'Nasdaq',
  NCM: 'Nasdaq',
  NAS: 'Nasdaq',
  NYQ: 'NYSE',
  PCX: 'NYSE Arca',
  ASE: 'NYSE American',
  BTS: 'Cboe',
  PNK: 'OTC',
  OQB: 'OTC',
  OQX: 'OTC',
  SNP: 'Index',
  DJI: 'Index',
  NIM: 'Index',
  NYS: 'Index',
  WCB: 'Index',
};

const EXCHANGE_NAMES = new Map(
  Object.entries({
    ...US_EXCHANGES,
    AMS: 'Amsterdam',
    ASX: 'Sydney',
    BRU: 'Brussels',
    CCC: 'Crypto',
    CCY: 'Currency',
    CMX: 'COMEX',
    CPH: 'Copenhagen',
    EBS: 'Zurich',
    FGI: 'Index',
    FRA: 'Frankfurt',
    GER: 'Xetra',
    HKG: 'Hong Kong',
    JPX: 'Tokyo',
    KSC: 'Seoul',
    LSE: 'London',
    MCE: 'Madrid',
    MEX: 'Mexico',
    MIL: 'Milan',
    NSI: 'NSE',
    NYM: 'NYMEX',
    OSA: 'Osaka',
    OSL: 'Oslo',
    PAR: 'Paris',
    SAO: 'São Paulo',
    SHH: 'Shanghai',
    SHZ: 'Shenzhen',
    STO: 'Stockholm',
    TAI: 'Taiwan',
    TOR: 'Toronto',
    ZRH: 'Zurich',
  }),
);

export function getExchangeName(code: string | null, vendorName: string | null): string {
  return EXCHANGE_NAMES.get(code ?? '') ?? vendorName ?? code ?? '';
}

/** The time zone alone is not enough, since futures trade around the clock in New York time. */
export function isUsListing(row: QuoteRow, timeZone: string | null): boolean {
  const isShare = row.quoteType === 'EQUITY' || row.quoteType === 'ETF';
  return (
    Object.hasOwn(US_EXCHANGES, row.exchange ?? '') || (isShare && timeZone === NEW_YORK_TIME_ZONE)
  );
}
