import { useState } from 'react';

import { checkAlertCapacity } from '@/lib/alerts/alertActions';
import type { StoredAlert } from '@/stores/alerts';

interface AlertEditor {
  /** The props of the open `AlertSheet`, or null while it is closed. */
  readonly sheetProps: { readonly alert?: StoredAlert; readonly onClose: () => void } | null;
  readonly createAlert: () => void;
  readonly editAlert: (alert: StoredAlert) => void;
}

export function useAlertEditor(): AlertEditor {
  const [target, setTarget] = useState<{ alert?: StoredAlert } | null>(null);
  return {
    sheetProps: target && { ...target, onClose: () => setTarget(null) },
    createAlert() {
      if (checkAlertCapacity()) setTarget({});
    },
    editAlert: (alert) => setTarget({ alert }),
  };
}
