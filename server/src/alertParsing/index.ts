import { AlertRuleSchema, AlertTextSchema, type AlertRule } from '@tickpane/core';
import * as v from 'valibot';

import { requireFeature, SESSION_SECURITY } from '../accounts/authentication';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import { HttpError } from '../http/errors';
import type { App } from '../http/validation';
import { parseAlertWithModel } from './modelFallback';
import { parseAlert } from './parseAlert';

export const alertParsingFeature: Feature = { registerRoutes, jobs: [] };

function registerRoutes(app: App, context: ServerContext): void {
  app.post(
    '/alerts/parse',
    {
      schema: {
        summary: 'Turn a sentence into one price or percent rule',
        security: SESSION_SECURITY,
        body: v.object({ text: AlertTextSchema }),
        response: { 200: AlertRuleSchema },
      },
    },
    async (request) => {
      await requireFeature(context, request, 'naturalLanguageAlerts');
      const rule = await parseSentence(context, request.body.text);
      if (!rule) throw new HttpError(422, 'alert_not_understood', "Couldn't understand this alert");
      return rule;
    },
  );
}

async function parseSentence(
  { market, languageModel, logger }: ServerContext,
  sentence: string,
): Promise<AlertRule | null> {
  const rule = await parseAlert(market, sentence);
  if (rule || !languageModel) return rule;
  return parseAlertWithModel(languageModel, market, sentence).catch((err: unknown) => {
    logger.warn({ err }, 'The language model could not read an alert');
    return null;
  });
}
