import type { ServerSettings } from '../settings';
import type { LanguageModel } from './languageModel';

export function createChatCompletionsModel(_settings: ServerSettings): LanguageModel | null {
  return null;
}
