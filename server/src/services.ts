import type { Mailer } from './accounts/mailer';
import { createSmtpMailer } from './accounts/smtpMailer';
import { createGorushSender } from './alerts/gorushSender';
import type { PushSender } from './alerts/pushSender';
import { createStoreVerifiers } from './billing/createStoreVerifiers';
import type { StoreVerifiers } from './billing/storeVerifiers';
import type { Clock } from './clock';
import { createChatCompletionsModel } from './languageModel/chatCompletions';
import type { LanguageModel } from './languageModel/languageModel';
import { createFinanceQueryAdapter } from './market/financeQuery';
import type { MarketData } from './market/marketData';
import type { Brokerage } from './portfolio/brokerage';
import { createSnapTradeBrokerage } from './portfolio/snapTrade';
import type { ServerSettings } from './settings';

/** Everything outside the process except PostgreSQL. Null means that it is not configured. */
export interface Services {
  readonly clock: Clock;
  readonly marketData: MarketData;
  readonly mailer: Mailer | null;
  readonly storeVerifiers: StoreVerifiers;
  readonly pushSender: PushSender | null;
  readonly brokerage: Brokerage | null;
  readonly languageModel: LanguageModel | null;
}

export function createServices(settings: ServerSettings, clock: Clock): Services {
  return {
    clock,
    marketData: createFinanceQueryAdapter(settings, clock),
    mailer: createSmtpMailer(settings),
    storeVerifiers: createStoreVerifiers(settings),
    pushSender: createGorushSender(settings),
    brokerage: createSnapTradeBrokerage(settings),
    languageModel: createChatCompletionsModel(settings),
  };
}
