import { LogController } from 'fastify';
import pino from 'pino';

const STACK_FRAME_PATTERN = /^ {4}at .*\.[cm]?js:\d+:\d+\)?$/gm;

// URLs, error messages and database details can quote user input, so none of them is logged.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    stackFrames: error.stack?.match(STACK_FRAME_PATTERN),
  }),
};

export function createLogger({ level, destination }) {
  return pino({ level, serializers }, destination);
}

/** Logs one line for each request, where Fastify's own controller logs two. */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const fields = { req: request, res: reply, responseTime: Math.round(reply.elapsedTime) };
    if (error) request.log.error({ ...fields, err: error }, 'response failed');
    else request.log.info(fields, 'request completed');
  }
}
