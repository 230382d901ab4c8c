import { clsx } from 'clsx';

import { ClockControls } from './ClockControls';
import { useActionStatusStore } from './controlRequests';
import { FaultSwitches } from './FaultSwitches';
import styles from './panel.module.css';
import { Mailbox, PushLog } from './SentMessages';
import { JobControls, LoginControls, PriceControls } from './ServerControls';

export function ControlPanel() {
  const { message, isError } = useActionStatusStore();
  return (
    <aside aria-label="Dev controls" className={styles.panel}>
      <header>
        <h1>Tickpane dev</h1>
        <p>Prices are simulated, and the news is invented, unless MARKET_DATA_URL is set.</p>
      </header>
      <div className={styles.sections}>
        <LoginControls />
        <Mailbox />
        <ClockControls />
        <PriceControls />
        <JobControls />
        <PushLog />
        <FaultSwitches />
      </div>
      <output className={clsx(styles.note, isError && styles.error)}>{message}</output>
    </aside>
  );
}
