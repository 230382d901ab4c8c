import { checkAlerts } from '@tickpane/server/alerts/checkAlerts';
import { createContext } from '@tickpane/server/context';
import { createLogger } from '@tickpane/server/logger';
import { createServices } from '@tickpane/server/services';
import { parseSettings } from '@tickpane/server/settings';

// Runs one check, at the instant given as the first argument, in a process that a test can kill.

const settings = parseSettings(process.env);
const services = createServices(settings, { now: () => Date.parse(process.argv[2]) });
const context = await createContext(settings, services, createLogger('silent'));
await checkAlerts(context);
await context.database.end();
