import { accountRoutes } from './account';
import { clubRoutes } from './club';
import { trainingRoutes } from './training';

export const ROUTES = { ...accountRoutes, ...trainingRoutes, ...clubRoutes };
