import type { App } from '@tickpane/server/http/validation';
import * as v from 'valibot';

const OutageSwitchSchema = v.object({ outage: v.boolean() });

/** Adds `GET` and `PUT /switches/<name>`, which read and change `switches`. */
export function registerOutageSwitch(
  control: App,
  name: string,
  switches: { outage: boolean },
): void {
  const url = `/switches/${name}`;
  control.get(url, () => switches);
  control.put(url, { schema: { body: OutageSwitchSchema } }, ({ body }) =>
    Object.assign(switches, body),
  );
}
