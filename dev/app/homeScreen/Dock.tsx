import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Music from 'lucide-react-native/icons/music';
import Phone from 'lucide-react-native/icons/phone';
import { Image } from 'react-native';

import styles from './homeScreen.module.css';

const ICON_SIZE = 60;

const DECORATIVE_APPS = [
  { Glyph: Phone, background: 'linear-gradient(#62E07A, #1FB141)' },
  { Glyph: Compass, background: 'linear-gradient(#4FC6FB, #1672F0)' },
  { Glyph: Music, background: 'linear-gradient(#FF7189, #F42A48)' },
];

export function Dock() {
  return (
    <div className={styles.dock}>
      {DECORATIVE_APPS.map(({ Glyph, background }) => (
        <div key={background} aria-hidden style={{ background }}>
          <Glyph size={32} color="#FFFFFF" />
        </div>
      ))}
      <button title="Open Tickpane" onClick={() => router.navigate('/')}>
        <Image
          source={require('../../../assets/icon.png')}
          style={{ width: ICON_SIZE, height: ICON_SIZE }}
        />
      </button>
    </div>
  );
}
