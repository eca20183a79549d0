import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { LIMITS } from '@tfr/contract/limits';
import fastify, {
  LogController,
  type FastifyInstance,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { answerError } from './errors';

export interface HttpOptions {
  /** Off unless asked for. */
  logger?: boolean | { level?: string; stream?: { write(line: string): void } };
  trustProxy?: string;
}

const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_SECONDS = 7_200;

/** Fastify with everything but the routes. */
export async function createApp({ logger, trustProxy }: HttpOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(logger),
    // A line for each spectator's request would cost more than the answer does.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A download that has stalled would keep its answer in memory.
    connectionTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setValidatorCompiler(validatorCompiler);
  // Answers are typed by the contract; their schemas serve OpenAPI and the tests.
  app.setSerializerCompiler(() => JSON.stringify);
  acceptEmptyJson(app);

  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after', 'content-disposition'],
    maxAge: PREFLIGHT_SECONDS,
  });
  // Built once: Fastify's plug-in for helmet would parse the policy again for each request.
  const addSafetyHeaders = helmet({
    // A meet may be served over plain HTTP on a stadium's own network. A TLS proxy can add these.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        // The server's address is a setting of the app.
        connectSrc: ['*', 'data:', 'blob:'],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => addSafetyHeaders(request.raw, reply.raw, () => done()));
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Track Field Results', version: '1' },
      components: { securitySchemes: { timer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}

function loggerOptions(logger: HttpOptions['logger']): FastifyServerOptions['logger'] {
  if (!logger) return false;
  // No query string, header or body: they can hold a position, a token or a password.
  const req = ({ method, url }: FastifyRequest): { method: string; url: string } => ({
    method,
    url: url.replace(/\?.*/s, ''),
  });
  return { level: 'warn', ...(logger === true ? {} : logger), serializers: { req } };
}

/** Many clients label every POST as JSON, even one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}
