export function presentReceipt(session, receipt) {
  return session.sendRequest('POST', '/billing/receipts', receipt);
}

export async function getTier(session) {
  return (await session.sendRequest('GET', '/account')).json().entitlement.tier;
}

/** Buys from the dev stack's store and returns the receipt. */
export async function buyLocally(stack, tier) {
  const response = await stack.control.inject({
    method: 'POST',
    url: '/purchases',
    body: { tier },
  });
  return response.json().receipt;
}
