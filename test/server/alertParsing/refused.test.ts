import { describe, expect, it } from 'vitest';

import { parseToText } from './listingSource';

const SENTENCES_BY_REASON = {
  'two conditions': [
    'AAPL above 250 or below 200',
    'AAPL between 200 and 250',
    'AAPL hits 200-210',
    'AAPL drops 5% to 200',
    'AAPL goes up or down 5%',
    'AAPL hits 250 then drops',
    'bitcoin above 100k and 90',
  ],
  'two listings': [
    'AAPL and MSFT above 300',
    'AAPL, MSFT down 5%',
    'AAPL and NOW down 5%',
    'AAPL, NOW down 5%',
    'Apple (MSFT) above 250',
    'AAPL rises above MSFT',
    'AAPL beats SPY by 2%',
  ],
  'another period or baseline': [
    'AAPL falls 5% this week',
    'AAPL falls 5% in an hour',
    'AAPL falls 5% in two days',
    'AAPL falls 10% from its high',
    'AAPL falls 5% from here',
    'AAPL is down $5 today',
    'AAPL hits 250 by Friday',
    'AAPL closes above 250',
    'AAPL above 250 after hours',
    'AAPL stays above 250',
    'AAPL is above 250 for a day',
  ],
  'another measure': [
    'AAPL volume above 100m',
    'AAPL trades over 50 million shares',
    'AAPL market cap above 4000',
    'AAPL RSI below 30',
    'AAPL P/E under 25',
    'AAPL falls below its 200 day average',
    'AAPL crosses its 50-day',
    'my AAPL gain hits 20%',
    'tell me when I’m up 20% on AAPL',
    'tell me if I lose $10 on AAPL',
    'Tesla sales drop 10%',
  ],
  'an order or another request': [
    'buy AAPL at 200',
    'sell TSLA if it drops 5%',
    'get me AAPL shares at 200',
    'dump TSLA if it drops 5%',
    'buy 10 shares of Apple',
    'cancel my AAPL alert above 250',
    "don't alert me if AAPL falls 5%",
    'AAPL is not above 250',
    'Is AAPL above 250?',
    'when will AAPL hit 250',
  ],
  'an ambiguous direction or unit': [
    'AAPL 250',
    'AAPL hits 230',
    'AAPL moves 5%',
    'AAPL moves more than 5%',
    'AAPL moves more than $5',
    'AAPL ±5%',
    'AAPL drops 5',
    'AAPL falls $180',
    'AAPL falls above 250',
    'AAPL up less than 5%',
    'apple > -5%',
    'AAPL falls to 5%',
    'bitcoin hits 100',
    'bitcoin above 100',
    'Ocado below 2.50',
    'S&P below 5.800',
    'AAPL at 10',
    'AAPL drops',
  ],
  'an impossible threshold': [
    'AAPL below 0',
    'AAPL below -5',
    'AAPL falls by $500',
    'AAPL falls 120%',
    'AAPL above 99999999999999',
    'AAPL above 1.2.3',
    'TSLA above €400',
    'OCDO.L below $3',
  ],
  'a name that two companies share': [
    'team drops 5%',
    'DHI drops 5%',
    'DHI above 18',
    'Graham drops 5%',
  ],
  'no single known listing': [
    'tell me when it hits 600',
    'TELL ME WHEN IT HITS 600',
    'tell me NOW if it drops 5%',
    'FAST TRACK drops 5%',
    'A 5% drop',
    'A drop below 100',
    'if ALL my shares fall 5%',
    'if any stock falls 5%',
    'when tech drops 3%',
    'when my portfolio drops 3%',
    'General above 55',
    'ZZZZ above 10',
    'bitcoin ETF drops 5%',
    'above 3M',
  ],
};

describe.each(Object.entries(SENTENCES_BY_REASON))('a sentence with %s', (_reason, sentences) => {
  it.each(sentences)('is refused: "%s"', async (sentence) => {
    expect(await parseToText(sentence)).toBeNull();
  });
});

it('refuses a valid sentence with one unknown word inserted anywhere', async () => {
  const words = 'please tell me when Apple falls by 5% today'.split(' ');
  for (let index = 0; index <= words.length; index++) {
    expect(await parseToText(words.toSpliced(index, 0, 'hardly').join(' '))).toBeNull();
  }
});
