import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

const CLIENT_ERROR_CODES = { 413: 'payload_too_large', 429: 'rate_limited' };

/** An expected refusal. The response body is `{ code, message }`; the app maps `code` to user text. */
export class HttpError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

function describeValidationError({ validation: [issue], validationContext }) {
  return `${validationContext}${issue.instancePath.replaceAll('/', '.')}: ${issue.message}`;
}

export function handleError(error, request, reply) {
  if (error instanceof HttpError) {
    return reply.code(error.statusCode).send({ code: error.code, message: error.message });
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    return reply.code(400).send({ code: 'invalid_input', message: describeValidationError(error) });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid_input';
    return reply.code(error.statusCode).send({ code, message: error.message });
  }
  request.log.error({ err: error, req: request }, 'request failed');
  return reply.code(500).send({ code: 'server_error', message: 'internal server error' });
}

export function handleNotFound(request, reply) {
  return reply.code(404).send({ code: 'not_found', message: 'no route matches the request' });
}
