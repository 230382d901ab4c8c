import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/** Values under this prefix can be fetched again, so they are evicted when storage is full. */
const CACHE_KEY_PREFIX = 'tickpane.cache.';

export interface ValueFormat<State> {
  readonly key: string;
  /** Stored beside the state. Raising it requires a migration from every released version. */
  readonly version: number;
  readonly schema: v.GenericSchema<unknown, State>;
}

export type ReadResult<State> =
  | { readonly status: 'found'; readonly state: State }
  | { readonly status: 'absent' | 'quarantined' };

export function isCacheKey(key: string): boolean {
  return key.startsWith(CACHE_KEY_PREFIX);
}

/**
 * Moves a value that fails validation to a quarantine key. Rejects if the value can be neither
 * read nor moved; the caller must not write to `key` in that case.
 */
export async function readValue<State>(format: ValueFormat<State>): Promise<ReadResult<State>> {
  const json = await AsyncStorage.getItem(format.key);
  if (json === null) return { status: 'absent' };

  const envelopeSchema = v.object({ version: v.literal(format.version), state: format.schema });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), json);
  if (result.success) return { status: 'found', state: result.output.state };

  await AsyncStorage.setItem(getQuarantinePrefix(format.key) + Date.now(), json);
  await AsyncStorage.removeItem(format.key);
  return { status: 'quarantined' };
}

/** If user data does not fit, evicts the caches and tries once more. */
export async function writeValue<State>(format: ValueFormat<State>, state: State): Promise<void> {
  const json = JSON.stringify({ version: format.version, state });
  try {
    await AsyncStorage.setItem(format.key, json);
  } catch (error) {
    if (isCacheKey(format.key)) throw error;
    await removeKeysWithPrefix(CACHE_KEY_PREFIX);
    await AsyncStorage.setItem(format.key, json);
  }
}

/** Removes the value at `key` and any quarantined copies of it. */
export async function removeValue(key: string): Promise<void> {
  await AsyncStorage.removeItem(key);
  await removeKeysWithPrefix(getQuarantinePrefix(key));
}

/** Starts with `key`, so that a quarantined cache value is evicted along with the other caches. */
function getQuarantinePrefix(key: string): string {
  return `${key}.unreadable@`;
}

async function removeKeysWithPrefix(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
