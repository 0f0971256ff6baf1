import type { RoutePlugin } from '../dependencies';

export const geoRoutes: RoutePlugin = (_server, _dependencies, done) => {
  done();
};
