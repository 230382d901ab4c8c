import { expect, it } from 'vitest';

import { setUpSharedStack } from '../support/testStack';

const stack = setUpSharedStack();

it('has PostgreSQL end a transaction that is idle for two minutes', async () => {
  const { rows } = await stack.context.database.query('SHOW idle_in_transaction_session_timeout');
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '2min' }]);
});
