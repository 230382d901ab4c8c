import { refreshAll } from '@/lib/refresh/refreshAll';

import { controlClient } from '../control';
import { setLocalPushPermission, useLocalPushStore } from '../services/localPush';
import { runAction, useControlValue } from './controlRequests';
import styles from './panel.module.css';

interface ServerSwitch {
  readonly label: string;
  readonly url: string;
  readonly field: string;
  /** Sent in place of false and true. */
  readonly values?: { readonly off: number; readonly on: number };
}

const SERVER_SWITCHES: readonly ServerSwitch[] = [
  { label: 'Server offline', url: '/switches/network', field: 'offline' },
  {
    label: '8 s latency',
    url: '/switches/network',
    field: 'latencyMs',
    values: { off: 0, on: 8_000 },
  },
  { label: 'Paid routes 403', url: '/switches/network', field: 'forbidden' },
  { label: 'Market outage', url: '/switches/market', field: 'outage' },
  { label: 'Broker failure', url: '/switches/brokerage', field: 'failure' },
  { label: 'Broker logged out', url: '/switches/brokerage', field: 'loginExpired' },
  { label: 'Mail outage', url: '/switches/mail', field: 'outage' },
  { label: 'Push outage', url: '/switches/push', field: 'outage' },
];

export function FaultSwitches() {
  const permission = useLocalPushStore((state) => state.permission);
  return (
    <section>
      <h2>Faults</h2>
      <div className={styles.switches}>
        {SERVER_SWITCHES.map((serverSwitch) => (
          <ServerFaultSwitch key={serverSwitch.label} {...serverSwitch} />
        ))}
        <LabeledSwitch
          label="Notification permission denied"
          isOn={permission === 'denied'}
          onChange={(isOn) => setLocalPushPermission(isOn ? 'denied' : 'granted')}
        />
      </div>
    </section>
  );
}

function ServerFaultSwitch({ label, url, field, values }: ServerSwitch) {
  const switches = useControlValue<Record<string, boolean | number>>(url);

  async function setSwitch(isOn: boolean): Promise<void> {
    const position = isOn ? 'on' : 'off';
    const body = { [field]: values?.[position] ?? isOn };
    await runAction(`${label} is ${position}.`, () => controlClient.put(url, body));
    await refreshAll();
  }

  return <LabeledSwitch label={label} isOn={Boolean(switches?.[field])} onChange={setSwitch} />;
}

interface LabeledSwitchProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

function LabeledSwitch({ label, isOn, onChange }: LabeledSwitchProps) {
  return (
    <label className={styles.row}>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
