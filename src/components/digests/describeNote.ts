import {
  formatMoney,
  formatPercent,
  formatSignedPercent,
  getDirection,
  type AttributionNote,
  type Decimal,
  type PortfolioDigest,
} from '@tickpane/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Box from 'lucide-react-native/icons/box';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Scale from 'lucide-react-native/icons/scale';

import { getPluralText, getText } from '@/i18n';

interface NoteDescription {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly caption: string;
}

/** Null for the notes that are drawn as contribution bars. */
export function describeNote(
  note: AttributionNote,
  digest: PortfolioDigest,
  hideAmounts: boolean,
): NoteDescription | null {
  switch (note.kind) {
    case 'benchmark':
      return {
        icon: Scale,
        title: getText(`digest.notes.benchmark.${getDirection(note.points)}`, {
          points: removeSign(note.points),
        }),
        caption: getText('digest.notes.benchmarkCaption', {
          portfolio: formatSignedPercent(digest.dayReturnPct),
          benchmark: formatSignedPercent(note.changePct),
        }),
      };
    case 'concentration':
      return {
        icon: ChartPie,
        title: getText('digest.notes.concentration', { name: note.name }),
        caption: getText('digest.notes.concentrationCaption', {
          percent: formatPercent(note.percent),
        }),
      };
    case 'netDeposits': {
      const key = getDirection(note.amount) === 'up' ? 'deposit' : 'withdrawal';
      const amount = hideAmounts
        ? getText('digest.notes.hiddenAmount')
        : formatMoney(removeSign(note.amount), digest.currency);
      return {
        icon: ArrowLeftRight,
        title: getText(`digest.notes.${key}`, { amount }),
        caption: getText(`digest.notes.${key}Caption`),
      };
    }
    case 'unpriced':
      return {
        icon: CircleDashed,
        title: getPluralText('digest.notes.unpriced', note.holdingCount),
        caption: getText('digest.notes.unpricedCaption'),
      };
    case 'excludedBoxes':
      return {
        icon: Box,
        title: getPluralText('digest.notes.excludedBoxes', note.groupCount),
        caption: getText('digest.notes.excludedBoxesCaption'),
      };
    default:
      return null;
  }
}

function removeSign(value: Decimal): Decimal {
  return value.replace('-', '');
}
