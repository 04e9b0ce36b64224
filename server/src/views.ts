import path from 'node:path';

import { Eta } from 'eta';

const eta = new Eta({ views: path.join(import.meta.dirname, '../views'), cache: true });

/** Renders `views/<name>.eta`. Interpolation with `<%= %>` escapes HTML. */
export function renderView(name: string, data: object): string {
  return eta.render(name, data);
}
