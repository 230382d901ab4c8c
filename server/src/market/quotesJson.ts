import type { Quote } from '@tickpane/core';

// Unlike Buffer.from, TextEncoder does not return slices that keep a shared 8 KB pool alive.
const textEncoder = new TextEncoder();
const RESPONSE_START = textEncoder.encode('{"quotes":[');

/** A comma followed by the quote's JSON, in UTF-8. */
export function encodeQuoteFragment(quote: Quote): Uint8Array {
  return textEncoder.encode(`,${JSON.stringify(quote)}`);
}

/** Joins encoded quotes into the `/quotes` reply without serializing them again. */
export function joinQuoteFragments(
  fragments: readonly Uint8Array[],
  otherFields: { readonly missing: readonly string[]; readonly isOutage?: true },
): Buffer {
  return Buffer.concat([
    RESPONSE_START,
    ...fragments.map((fragment, index) => (index === 0 ? fragment.subarray(1) : fragment)),
    Buffer.from(`],${JSON.stringify(otherFields).slice(1)}`),
  ]);
}
