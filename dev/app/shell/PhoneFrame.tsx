import { formatClockTime, toInstant } from '@tickpane/core';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { PropsWithChildren } from 'react';

import { useTimeContext } from '@/stores/currentTime';

import styles from './shell.module.css';

interface PhoneFrameProps extends PropsWithChildren {
  readonly label: string;
  /** When false, `children` fill the window. They stay mounted when this changes. */
  readonly isFramed?: boolean;
}

export function PhoneFrame({ label, isFramed = true, children }: PhoneFrameProps) {
  return (
    <section aria-label={label} className={isFramed ? styles.phone : styles.unframed}>
      <div className={isFramed ? styles.screen : styles.unframed}>{children}</div>
    </section>
  );
}

export function PhoneStatusBar({ color }: { readonly color: string }) {
  const time = useTimeContext();
  const [hoursAndMinutes] = formatClockTime(toInstant(time.now), time).split(' ');
  return (
    <div aria-hidden className={styles.statusBar} style={{ color }}>
      {hoursAndMinutes}
      <div className={styles.cameraCutout} />
      <div className={styles.statusIcons}>
        <Signal size={16} strokeWidth={3} color={color} />
        <Wifi size={17} strokeWidth={2.8} color={color} />
        <BatteryFull size={24} color={color} />
      </div>
    </div>
  );
}
