import type { Tier } from '@tickpane/core';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Card, Icon, IconDisc } from '@/components/ui';
import { getText } from '@/i18n';
import { getPlanName, listBenefits } from '@/lib/account/planText';
import { useTheme } from '@/theme';

const PLAN_ICONS: Record<Tier, LucideIcon> = { free: LayoutGrid, live: ChartPie, ai: Sparkles };

interface PlanCardProps extends PropsWithChildren {
  readonly tier: Tier;
  readonly isCurrent: boolean;
  readonly price?: ReactNode;
}

/** `children` are the plan's actions. */
export function PlanCard({ tier, isCurrent, price, children }: PlanCardProps) {
  const { tw } = useTheme();
  const name = getPlanName(tier);
  return (
    <Card
      role="group"
      aria-label={getText('account.plan', { plan: name })}
      className={['gap-4 rounded-[20px]', isCurrent && 'border-2 border-accent p-[15px]']}
    >
      <View style={tw('flex-row items-center gap-3')}>
        <IconDisc icon={PLAN_ICONS[tier]} tone={tier === 'free' ? 'neutral' : 'accent'} size={44} />
        <View style={tw('flex-1')}>
          <View style={tw('flex-row flex-wrap items-center justify-between gap-x-2')}>
            <AppText role="heading" variant="heading">
              {name}
            </AppText>
            {isCurrent && <Badge label={getText('plans.current')} tone="accent" />}
          </View>
          <AppText variant="small" color="secondary">
            {getText(`plans.tagline.${tier}`)}
          </AppText>
        </View>
      </View>
      {price}
      <View style={tw('gap-2')}>
        {listBenefits(tier).map((benefit) => (
          <View key={benefit} style={tw('flex-row gap-2.5')}>
            <View style={tw('pt-[3px]')}>
              <Icon icon={Check} size={16} color="accent" strokeWidth={2.8} />
            </View>
            <AppText className="flex-1">{benefit}</AppText>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}
