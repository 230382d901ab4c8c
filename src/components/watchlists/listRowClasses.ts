import type { ClassValue } from 'clsx';

/** Virtualized rows cannot share one card, so each draws its own part of the outline. */
export function getListRowClasses(isFirst: boolean, isLast: boolean): ClassValue {
  return [
    'flex-row items-center border-b border-l border-r border-line bg-surface',
    isFirst && 'rounded-t-2xl border-t',
    isLast && 'rounded-b-2xl',
  ];
}
