import type { Feature } from '../feature';
import { registerWidgetRoutes } from './routes';

export const widgetsFeature: Feature = { registerRoutes: registerWidgetRoutes, jobs: [] };
