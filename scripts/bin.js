#!/usr/bin/env node
// The bundle's entry, dist/cli.js. In the package, the web app lies beside it.
import { fileURLToPath } from 'node:url';

process.env.WEB_DIR ||= fileURLToPath(new URL('web', import.meta.url));
await import('../server/src/cli/main.ts');
