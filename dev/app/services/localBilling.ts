import type { Billing } from '@/services/billing/billing';

export function createLocalBilling(): Billing {
  return {};
}
