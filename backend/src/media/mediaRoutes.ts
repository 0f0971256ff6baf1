import type { RoutePlugin } from '../dependencies';
import { fileRoutes } from './fileRoutes';
import { itemRoutes } from './itemRoutes';

export const mediaRoutes: RoutePlugin = (server, dependencies, done) => {
  void server.register(itemRoutes, dependencies);
  void server.register(fileRoutes, dependencies);
  done();
};
