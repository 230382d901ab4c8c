import { accountsFeature } from './accounts';
import { alertParsingFeature } from './alertParsing';
import { alertsFeature } from './alerts';
import { billingFeature } from './billing';
import { digestsFeature } from './digests';
import type { Feature, JobDefinition } from './feature';
import { marketFeature } from './market';
import { portfolioFeature } from './portfolio';
import { widgetsFeature } from './widgets';

export const FEATURES: readonly Feature[] = [
  marketFeature,
  accountsFeature,
  billingFeature,
  alertsFeature,
  alertParsingFeature,
  portfolioFeature,
  digestsFeature,
  widgetsFeature,
];

export const JOBS: readonly JobDefinition[] = FEATURES.flatMap((feature) => feature.jobs);
