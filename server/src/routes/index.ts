import type { Handle } from '../http/handle';
import type { Services } from '../services';
import { authRoutes } from './auth';
import { fileRoutes } from './files';
import { findingRoutes } from './finding';
import { meetRoutes } from './meets';
import { readRoutes } from './reads';
import { reportRoutes } from './reports';
import { resultRoutes } from './results';
import { setupRoutes } from './setup';
import { streamRoutes } from './stream';

export const routeGroups: ((handle: Handle, services: Services) => void)[] = [
  authRoutes,
  fileRoutes,
  findingRoutes,
  meetRoutes,
  setupRoutes,
  resultRoutes,
  readRoutes,
  reportRoutes,
  streamRoutes,
];
