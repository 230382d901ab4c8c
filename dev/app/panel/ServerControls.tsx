import { normalizeSymbol, TIERS, type Tier } from '@tickpane/core';
import type { FormEvent } from 'react';

import { refreshAll } from '@/lib/refresh/refreshAll';
import { useTier } from '@/stores/session';

import { controlClient } from '../control';
import { changeTestUserTier, signInAsTestUser } from '../testLogins';
import { runAction, useControlValue } from './controlRequests';
import styles from './panel.module.css';

const TIER_NAMES: Record<Tier, string> = { free: 'Free', live: 'Live', ai: 'AI' };
const DEFAULT_JOB_NAME = 'check-alerts';

export function PriceControls() {
  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    const fields = readSubmittedFields(event);
    const symbol = normalizeSymbol(String(fields.get('symbol')));
    void runAction(`${symbol} is now ${fields.get('last')}.`, async () => {
      const prices = { last: fields.get('last'), prevClose: fields.get('prevClose') || undefined };
      await controlClient.put(`/prices/${encodeURIComponent(symbol)}`, prices);
      await refreshAll();
    });
  }

  return (
    <section>
      <h2>Set a price</h2>
      <form className={styles.row} onSubmit={handleSubmit}>
        <input name="symbol" aria-label="Ticker" defaultValue="AAPL" required />
        <input name="last" aria-label="Last" placeholder="Last" inputMode="decimal" required />
        <input
          name="prevClose"
          aria-label="Previous close"
          placeholder="Previous"
          inputMode="decimal"
        />
        <button>Set</button>
      </form>
    </section>
  );
}

export function JobControls() {
  const jobNames = useControlValue<string[]>('/jobs') ?? [];

  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    const jobName = readSubmittedFields(event).get('jobName');
    void runAction(`Ran ${jobName}.`, async () => {
      await controlClient.post(`/jobs/${jobName}`, {});
      await refreshAll();
    });
  }

  return (
    <section>
      <h2>Jobs</h2>
      <form className={styles.row} onSubmit={handleSubmit}>
        <select name="jobName" aria-label="Server job">
          {[...new Set([DEFAULT_JOB_NAME, ...jobNames])].map((jobName) => (
            <option key={jobName}>{jobName}</option>
          ))}
        </select>
        <button>Run</button>
        <button type="button" onClick={() => runAction('Refreshed the app.', refreshAll)}>
          Refresh app
        </button>
      </form>
    </section>
  );
}

export function LoginControls() {
  const currentTier = useTier();
  return (
    <section>
      <h2>Test logins</h2>
      <div className={styles.row}>
        {TIERS.map((tier) => (
          <button
            key={tier}
            onClick={() =>
              runAction(`Signed in to a new ${TIER_NAMES[tier]} account.`, () =>
                signInAsTestUser(tier),
              )
            }
          >
            {TIER_NAMES[tier]}
          </button>
        ))}
        <button
          disabled={currentTier === 'free'}
          onClick={() => runAction('Downgraded to Free.', () => changeTestUserTier('free'))}
        >
          Downgrade
        </button>
      </div>
    </section>
  );
}

function readSubmittedFields(event: FormEvent<HTMLFormElement>): FormData {
  event.preventDefault();
  return new FormData(event.currentTarget);
}
