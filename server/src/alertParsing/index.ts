import type { Feature } from '../feature';

export const alertParsingFeature: Feature = { registerRoutes: () => {}, jobs: [] };
