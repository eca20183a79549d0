import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { readFile } from 'node:fs/promises';
import { basename, extname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Access } from '../http/access';
import { notFound } from '../refusal';
import { withLinkPreview } from './link-preview';

const BUILT_APP = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const NOT_BUILT = 'The API is running under /api, but the web app is not built. Run: npm run build:web\n';

/** Serves the app's web build, and its page for every path that is one of the app's links. */
export async function serveWebApp(app: FastifyInstance, access: Access, webDir = BUILT_APP): Promise<void> {
  const root = resolve(webDir);

  async function sendPage(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const path = request.url.replace(/\?.*/s, '');
    const isLink = ['GET', 'HEAD'].includes(request.method) && !/^\/api(\/|$)/.test(path) && !extname(path);
    if (!isLink) throw notFound('address');

    // Read each time, so that a new build is served without a restart.
    const page = await readFile(join(root, 'index.html'), 'utf8').catch(() => undefined);
    reply.header('cache-control', 'no-cache');
    if (page === undefined) return reply.code(404).type('text/plain').send(NOT_BUILT);
    return reply.type('text/html; charset=utf-8').send(await withLinkPreview(page, path, access));
  }

  app.get('/', { schema: { hide: true } }, sendPage);
  app.setNotFoundHandler(sendPage);
  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      const isHashed = HASHED_NAME.test(basename(path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
