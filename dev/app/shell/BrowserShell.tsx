import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsAppReady } from '@/hooks/useIsAppReady';
import { useTheme } from '@/theme';

import { HomeScreen } from '../homeScreen/HomeScreen';
import { NotificationBanner } from '../NotificationBanner';
import { ControlPanel } from '../panel/ControlPanel';
import { PhoneFrame, PhoneStatusBar } from './PhoneFrame';
import styles from './shell.module.css';

/** Fits the two phones. The page scrolls sideways to the control panel until that fits too. */
const MIN_WIDE_WINDOW_WIDTH = 900;

/** On a wide window, frames the app beside the home screen and the control panel. */
export function BrowserShell({ children }: PropsWithChildren) {
  const { scheme, colors } = useTheme();
  const isAppReady = useIsAppReady();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const cssVariables = Object.entries(colors).map(([token, color]) => [`--${token}`, color]);

  return (
    <div
      className={isWide ? styles.page : styles.unframed}
      style={{ ...Object.fromEntries(cssVariables), colorScheme: scheme }}
    >
      <PhoneFrame label="App" isFramed={isWide}>
        {isWide && <PhoneStatusBar color="#FFFFFF" />}
        <div className={isWide ? styles.app : styles.unframed}>
          {children}
          <NotificationBanner />
        </div>
      </PhoneFrame>
      {isWide && <PhoneFrame label="Home screen">{isAppReady && <HomeScreen />}</PhoneFrame>}
      {isWide && <ControlPanel />}
    </div>
  );
}
