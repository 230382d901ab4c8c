import type { Instant, IsoDate, Quote } from '@tickpane/core';

/** One symbol's input to a check. */
export interface Tick extends Pick<Quote, 'symbol' | 'last' | 'changePct' | 'currency' | 'asOf'> {
  /** The date of `asOf` at the listing's exchange. */
  readonly sessionDate: IsoDate;
  /** A stock split that took effect since the previous check. */
  readonly split?: { readonly ratio: string; readonly effectiveAt: Instant };
}
