import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@tickpane/core';
import { useState } from 'react';

import { refreshAll } from '@/lib/refresh/refreshAll';
import { getTimeContext, useTimeContext } from '@/stores/currentTime';
import { useQuotesStore } from '@/stores/quotes';

import { controlClient, type ClockState } from '../control';
import { runAction, useControlValue } from './controlRequests';
import styles from './panel.module.css';

const CLOCK_STEPS = [
  { label: '+30 min', durationMs: 30 * MINUTE_MS },
  { label: '+4 h', durationMs: 4 * HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

export function ClockControls() {
  const { now, getUtcOffsetMinutes } = useTimeContext();
  const isFrozen = useControlValue<ClockState>('/clock')?.isFrozen;
  const [typedTime, setTypedTime] = useState<string | null>(null);
  const localTime = toInstant(now + getUtcOffsetMinutes(now) * MINUTE_MS).slice(0, 16);

  function freezeAt(epochMs: number): void {
    setTypedTime(null);
    void runAction('Clock held. Jobs now run only on request.', () => setClock(epochMs));
  }

  return (
    <section>
      <h2>Clock</h2>
      <form className={styles.row} action={() => freezeAt(Date.parse(typedTime ?? localTime))}>
        <input
          type="datetime-local"
          aria-label="Clock time"
          required
          value={typedTime ?? localTime}
          onChange={(event) => setTypedTime(event.target.value)}
        />
        <button>Hold</button>
      </form>
      <div className={styles.row}>
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => freezeAt(now + durationMs)}>
            {label}
          </button>
        ))}
        <button
          disabled={!isFrozen}
          onClick={() => runAction('Clock released.', () => setClock(null))}
        >
          Release
        </button>
      </div>
    </section>
  );
}

/** Null releases the clock. Moving forward fetches nothing, so that widgets show their timelines. */
async function setClock(epochMs: number | null): Promise<void> {
  const isMovingBack = (epochMs ?? Date.now()) < getTimeContext().now;
  if (epochMs === null) await controlClient.delete('/clock');
  else await controlClient.put('/clock', { now: toInstant(epochMs) });
  if (!isMovingBack) return;

  // The cache would otherwise keep its newer quotes.
  await useQuotesStore.clear();
  await refreshAll();
}
