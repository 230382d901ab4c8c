import type { ServerContext } from '@tickpane/server/context';
import type { App } from '@tickpane/server/http/validation';
import type { Services } from '@tickpane/server/services';
import type { Environment } from '@tickpane/server/settings';

export const LOOPBACK_HOST = '127.0.0.1';

/** A local substitute for an external service. */
export interface StandIn {
  /** Server settings that point the real adapter at this stand-in. */
  readonly environment?: Environment;
  /** In-process services, for dependencies that have no wire-level stand-in. */
  readonly services?: Partial<Services>;
  registerControls(control: App, context: ServerContext): void;
  close(): Promise<void>;
}
