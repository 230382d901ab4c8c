import type { ServerSettings } from '../settings';
import type { PushSender } from './pushSender';

export function createGorushSender(_settings: ServerSettings): PushSender | null {
  return null;
}
