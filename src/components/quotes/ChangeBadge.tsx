import { formatSignedPercent, type Decimal } from '@tickpane/core';
import type { ClassValue } from 'clsx';

import { Badge } from '@/components/ui';
import { getChangeTone } from '@/theme';

interface ChangeBadgeProps {
  readonly changePct: Decimal | null | undefined;
  /** Dims to gray instead of lowering opacity, which would break the text's contrast. */
  readonly isStale?: boolean;
  readonly className?: ClassValue;
}

export function ChangeBadge({ changePct, isStale, className }: ChangeBadgeProps) {
  return (
    <Badge
      label={formatSignedPercent(changePct)}
      tone={isStale ? 'neutral' : getChangeTone(changePct)}
      className={className}
    />
  );
}
