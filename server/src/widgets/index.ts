import type { Feature } from '../feature';

export const widgetsFeature: Feature = { registerRoutes: () => {}, jobs: [] };
