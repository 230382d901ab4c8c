import type { Feature } from '../feature';

export const digestsFeature: Feature = { registerRoutes: () => {}, jobs: [] };
