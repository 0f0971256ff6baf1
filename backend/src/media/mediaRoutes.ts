import type { RoutePlugin } from '../dependencies';

export const mediaRoutes: RoutePlugin = (_server, _dependencies, done) => {
  done();
};
