import { buildPhraseTable } from './tokens';

export type Trend = 'up' | 'down';

export type Meaning =
  /** "rises", "down". The trend is null for "moves". */
  | { readonly role: 'move'; readonly trend: Trend | null }
  /** "above": always compares with a level. */
  | { readonly role: 'bound'; readonly trend: Trend }
  /** "more than", "over": compares with a level, or with the size of a move. */
  | { readonly role: 'degree'; readonly trend: Trend }
  /** "hits": arrives at a level from either side. */
  | { readonly role: 'reach' }
  /** These are significant only directly before an amount or a comparison. */
  | { readonly role: 'to' | 'by' }
  /** What a move is measured from. */
  | { readonly role: 'previousClose' | 'currentPrice' }
  /** Connects a condition to a later listing: "a 5% drop in AAPL". */
  | { readonly role: 'link' }
  /** Can introduce a listing: "when", "watch". */
  | { readonly role: 'introducer' }
  | { readonly role: 'filler' }
  /** Asks for something that no rule can express. */
  | { readonly role: 'unsupported' };

/** Adds the -s, -ed and -ing forms of each verb. Forms that are not words never match. */
function inflectVerbs(verbs: string): string {
  const forms = verbs.split(/,\s+/).flatMap((verb) => {
    const stems = [verb, verb.replace(/e$/, ''), verb.replace(/y$/, 'i'), verb + verb.slice(-1)];
    return [verb, `${verb}s`, ...stems.flatMap((stem) => [`${stem}es`, `${stem}ed`, `${stem}ing`])];
  });
  return forms.join(', ');
}

/** Every phrase of `firstPhrases` followed by every phrase of `secondPhrases`. */
function combinePhrases(firstPhrases: string, secondPhrases: string): string {
  return firstPhrases
    .split(/,\s+/)
    .flatMap((first) => secondPhrases.split(/,\s+/).map((second) => `${first} ${second}`))
    .join(', ');
}

const RISING_VERBS = `rise, raise, climb, gain, jump, surge, soar, spike, rally, pop, rip, moon,
  rocket, skyrocket, advance, increase, grow, add, appreciate, bounce, rebound, recover, leap,
  pump, strengthen, improve, explode`;

const FALLING_VERBS = `fall, drop, dip, sink, slide, slip, decline, decrease, lose, loose, tumble,
  plunge, plummet, crash, tank, dump, dive, nosedive, slump, retreat, retrace, shed, crater,
  collapse, sag, weaken, depreciate, correct, ease, bleed, skid, descend`;

const REACHING_VERBS = `hit, reach, touch, cross, break, breach, pass, crack, tag, test, retest,
  equal, arrive, pierce`;

const NEUTRAL_VERBS = `go, get, trade, head, shoot, push, run, tick, edge, creep, drift, blow, blast,
  smash, come, return, happen, manage, make`;

const REQUEST_VERBS = `alert, notify, tell, ping, warn, remind, inform, text, message, buzz, nudge,
  let, lmk, send, give, holler, shout, yell`;

const REQUEST_PHRASES = `${inflectVerbs(REQUEST_VERBS)}, ${combinePhrases('and', REQUEST_VERBS)},
  told, notification, notif, alarm, reminder, note, an update, update me, know, knowing, hear,
  find out, about it, see, flag, trigger, fire, email, call me, dm, set, set up, setup, create,
  ${combinePhrases('add, put, place, raise', 'alert, an alert, a price alert')}, new alert,
  heads up, hit me up, hmu, wake me, wake me up, drop me, a line, lemme, gimme, keep an eye,
  keep tabs, keep me posted, want, wanna, need, like, love, interested, i own, all i want, all i need`;

const COURTESY_PHRASES = `${combinePhrases('can, could, would, will, may', 'you, u, i, we')},
  you could, you can, would, is it possible, possibly, wondering, was wondering, mind, appreciate,
  grateful, great, nice, helpful, so kind as, do me a favor, do me a favour, please, pls, plz,
  kindly, thanks, thank, thx, tks, ty, cheers, so much, very much, a lot, in advance, that's all,
  hey, hi, hello, yo, ok, okay, so, well, um, good morning, tickpane, bro, dude, man, mate, buddy,
  lol, 'd, 'm, 'll, i, id, me, my, we, us, you, u, there, !, ?, ;, —, ,, #`;

const DESCRIPTIVE_PHRASES = `${inflectVerbs(NEUTRAL_VERBS)}, gone, went, got, has, have, been, be,
  were, sees, posts, takes, starts, it, its, they, their, a, an, the, this, that, now, right now,
  right away, straight away, asap, immediately, quick, quickly, fast, just, ever, at all, at any point,
  at some point,
  finally, actually, really, suddenly, again, back, then, all the way, so far, during, stock, share,
  shares, price, prices, priced, value, level, mark, threshold, barrier, milestone,
  ${combinePhrases('my', 'target, price target')}, index, per share, per coin, an ounce,
  per ounce, a barrel, per barrel, each, exactly, percent, percentage`;

const PREVIOUS_CLOSES = `yesterday, yesterday's close, yesterdays close, previous close, prev close,
  prior close, last close, the previous close, the prior close, the last close, its previous close`;

const CURRENT_PRICES = `current price, the current price, its current price, current level,
  current levels, the current level, where it is`;

export const VOCABULARY = buildPhraseTable<Meaning>([
  [
    { role: 'move', trend: 'up' },
    `${inflectVerbs(RISING_VERBS)}, rose, risen, grew, up, upward, upwards, higher, upside, green,
    picks up, takes off, ↑, ▲, ⬆, 🔺, 📈`,
  ],
  [
    { role: 'move', trend: 'down' },
    `${inflectVerbs(FALLING_VERBS)}, fell, fallen, sank, sunk, slid, lost, loss, down, downward,
    downwards, lower, cheaper, downside, red, off, sells off, sell off, selloff, pulls back,
    pull back, pullback, gives up, gives back, correction, ↓, ▼, ⬇, 🔻, 📉`,
  ],
  [{ role: 'move', trend: null }, `${inflectVerbs('move, change, swing')}, % change`],
  [
    { role: 'bound', trend: 'up' },
    `above, abv, abve, abov, north of, higher than, breaks out, break out, breakout,
    ${inflectVerbs('clear, reclaim, regain')}, ${combinePhrases('or, and', 'above, higher, up')},
    at or above, above or equal to, as high as, a high of`,
  ],
  [
    { role: 'bound', trend: 'down' },
    `below, bellow, belwo, belo, blw, beneath, underneath, south of, sub, lower than, cheaper than,
    ${combinePhrases('or, and', 'below, lower, worse')}, at or below, below or equal to, as low as, a low of`,
  ],
  [
    { role: 'degree', trend: 'up' },
    `over, more than, more then, greater than, bigger than, at least, atleast, upwards of,
    in excess of, ${inflectVerbs('exceed, surpass, top')}, >, >=, ≥, or more, or greater, or over,
    or better, +, plus, at or over, greater than or equal to, or greater than, or more than`,
  ],
  [
    { role: 'degree', trend: 'down' },
    `under, less than, less then, at most, <, <=, =<, ≤, or less, or under, and under, at or under,
    less than or equal to, or less than`,
  ],
  [
    { role: 'reach' },
    `${inflectVerbs(REACHING_VERBS)}, broke, broken, past, through, thru, beyond,
    ${combinePhrases('hits, reaches, touches, meets, equals', 'or')}`,
  ],
  [{ role: 'to' }, "to, at, @, =, ==, is, 's, are, worth, costs"],
  [{ role: 'by' }, 'by'],
  [
    { role: 'previousClose' },
    `today, day, daily, intraday, session, one day,
    ${combinePhrases('single, trading, single trading, one trading, any, any given', 'day, session')},
    ${combinePhrases('in, within', 'a day, one day, 1 day, one session, the day')},
    ${PREVIOUS_CLOSES}, ${combinePhrases('from, since, vs, versus', PREVIOUS_CLOSES)}`,
  ],
  [
    { role: 'currentPrice' },
    `from here, from now, from current, another, further, ${CURRENT_PRICES},
    ${combinePhrases('from', CURRENT_PRICES)}`,
  ],
  [{ role: 'link' }, 'for, on, in, of'],
  [
    { role: 'introducer' },
    `when, wen, whenever, if, once, should, as soon as, the moment, the second, the minute,
    the instant, in case, any time, anytime, every time, each time, next time, if and when,
    when and if, watch, track, monitor, ticker, symbol, :`,
  ],
  [{ role: 'filler' }, `${REQUEST_PHRASES}, ${COURTESY_PHRASES}, ${DESCRIPTIVE_PHRASES}`],
  [
    { role: 'unsupported' },
    `and, or, but, also, either, both, between, unless, until, except, while, not, no, never, 't,
    dont, doesnt, ${inflectVerbs('buy, sell, short, order, hold, stay, remain, close, cancel, delete, remove, stop')},
    opens, ends, finishes, settles, gaps, after, before, premarket, pre market, overnight, tomorrow, week, weeks, weekly,
    month, months, monthly, quarter, year, years, ytd, days, hour, hours, minute, minutes, monday,
    tuesday, wednesday, thursday, friday, from, since, volume, market, markets, cap, earnings,
    revenue, dividend, average, high, highs, low, lows, peak, news, calls, puts, options, etf, portfolio,
    watchlist, mine, stocks, tech, crypto, cash, bond, bonds, rate, rates, all, any, anything,
    everything, something, what, why, how, did, does, will, was, for a day, for one day`,
  ],
]);
