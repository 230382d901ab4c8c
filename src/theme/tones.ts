import { getDirection, type Decimal, type Direction } from '@tickpane/core';

import type { ColorToken } from './colors';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'gain' | 'loss';

/** Foreground and background pairs. A test holds each to a contrast of 4.5:1. */
export const TONES: Record<Tone, { color: ColorToken; tint: ColorToken }> = {
  neutral: { color: 'secondary', tint: 'muted' },
  accent: { color: 'accent', tint: 'accent-tint' },
  success: { color: 'success', tint: 'success-tint' },
  warning: { color: 'warning', tint: 'warning-tint' },
  danger: { color: 'danger', tint: 'danger-tint' },
  gain: { color: 'gain', tint: 'gain-tint' },
  loss: { color: 'loss', tint: 'loss-tint' },
};

const DIRECTION_TONES: Record<Direction, Tone> = { up: 'gain', down: 'loss', flat: 'neutral' };

export function getChangeTone(change: Decimal | null | undefined): Tone {
  return DIRECTION_TONES[getDirection(change)];
}

export function getChangeColor(change: Decimal | null | undefined): ColorToken {
  return TONES[getChangeTone(change)].color;
}
