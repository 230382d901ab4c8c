const OCTAVE_COUNT = 18;

/** The longest wavelength, in trading days. Each octave halves it, down to about five minutes. */
const LONGEST_WAVELENGTH = 1024;

/** FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 0;
}

/** A reproducible uniform value in [0, 1). */
export function getRandom(seed: number, index: number): number {
  let hash = seed ^ Math.imul(index, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/**
 * Fractal noise that resembles a random walk with a daily standard deviation near 1. Any point can
 * be computed alone, so the simulation needs no state and follows a clock that jumps.
 */
export function sampleRandomWalk(seed: number, tradingDay: number): number {
  let sum = 0;
  for (let octave = 0, wavelength = LONGEST_WAVELENGTH; octave < OCTAVE_COUNT; octave++) {
    const octaveSeed = seed + octave * 7919;
    const position = tradingDay / wavelength + (octaveSeed % 97) / 97;
    const index = Math.floor(position);
    const start = getRandom(octaveSeed, index);
    const end = getRandom(octaveSeed, index + 1);
    sum += (start + (end - start) * (position - index) - 0.5) * Math.sqrt(wavelength);
    wavelength /= 2;
  }
  return sum * 1.7;
}
