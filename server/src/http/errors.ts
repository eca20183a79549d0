import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeFaults, Refusal, type Fault } from '../refusal';
import { isDiskFull, isStoreFailure } from '../store/open';

const MEGABYTE = 1024 * 1024;
const LINE_NOUNS: Record<string, string> = { rows: 'Row', entries: 'Entry', athletes: 'Athlete' };

/** Turns whatever a route threw into the contract's error answer. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, answer } = asRefusal(error, request);
  if (status >= 500) request.log.error({ err: error, req: request }, 'A request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status).header('cache-control', 'no-store').send(answer);
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const faults = error.validation.map(({ instancePath, message = '' }) =>
      schemaFault(instancePath, message),
    );
    return new Refusal(422, describeFaults(faults));
  }
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / MEGABYTE;
    return new Refusal(413, { message: `A request can be at most ${megabytes} MB` });
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY')
    return new Refusal(422, { message: 'The body is not valid JSON' });
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, { message: error.message });
  if (isDiskFull(error)) {
    return new Refusal(503, {
      message: "The server's disk is full, so nothing was saved. Try again once it has room",
    });
  }
  if (isStoreFailure(error)) {
    return new Refusal(503, { message: 'The server cannot use its database just now. Try again shortly' });
  }
  return new Refusal(500, { message: 'Something went wrong on the server' });
}

function schemaFault(instancePath: string, message: string): Fault {
  const steps = instancePath.split('/').filter(Boolean);
  const path = steps.join('.');
  const [list = '', index, ...field] = steps;
  const line = LINE_NOUNS[list] && index && `${LINE_NOUNS[list]} ${Number(index) + 1}`;
  return {
    path,
    message,
    subject: line ? [line, field.join('.')].filter(Boolean).join(', ') : path || 'The body',
  };
}
