import type { ServerContext } from './context';
import type { App } from './http/validation';

export interface JobDefinition {
  readonly name: string;
  /** A five-field cron expression in UTC. One process runs each occurrence. */
  readonly cron?: string;
  /** Also queue the job whenever a process starts. */
  readonly runsAtStartup?: boolean;
  /** A rejection makes the queue retry the job with exponential back-off. */
  readonly run: (context: ServerContext, payload: unknown) => Promise<void>;
}

export interface Feature {
  /** Runs in its own Fastify scope, so hooks and plugins added here stay inside the feature. */
  readonly registerRoutes: (app: App, context: ServerContext) => void | Promise<void>;
  readonly jobs: readonly JobDefinition[];
}
