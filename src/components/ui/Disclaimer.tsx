import { getText } from '@/i18n';

import { AppText } from './AppText';

export function Disclaimer() {
  return (
    <AppText variant="caption" color="secondary" className="px-2 text-center">
      {getText('common.disclaimer')}
    </AppText>
  );
}
