import { hasFeature, TierSchema } from '@tickpane/core';
import { getUserProfile } from '@tickpane/server/accounts/users';
import type { ServerContext } from '@tickpane/server/context';
import type { App } from '@tickpane/server/http/validation';
import * as v from 'valibot';

import { seedPortfolio } from '../snaptrade/seedPortfolio';
import { createTestUser, generateTestEmail, setTestUserTier } from './testUsers';

const TierChoiceSchema = v.object({ tier: TierSchema });
const UserParamsSchema = v.object({ userId: v.pipe(v.string(), v.uuid()) });

export function registerLoginControls(control: App, context: ServerContext): void {
  control.post('/logins/:tier', { schema: { params: TierChoiceSchema } }, async ({ params }) => {
    const user = await createTestUser(context, params.tier, generateTestEmail(params.tier));
    if (hasFeature(params.tier, 'portfolio')) await seedPortfolio(context, user.userId);
    return user;
  });

  control.put(
    '/users/:userId/tier',
    { schema: { params: UserParamsSchema, body: TierChoiceSchema } },
    async ({ params, body }) => {
      await setTestUserTier(context, params.userId, body.tier);
      return getUserProfile(context.database, params.userId, context.clock.now());
    },
  );
}
