// The command line from a checkout. It runs in this process, so that signals reach it.
import { pathToFileURL } from 'node:url';
import { BUILT_CLI, ensureServerBuilt } from './build-server.js';
import { ensureInstalled } from './install.js';
import { WEB_BUILD } from './run.js';

ensureInstalled();
await ensureServerBuilt();
process.env.WEB_DIR ||= WEB_BUILD;
await import(pathToFileURL(BUILT_CLI).href);
