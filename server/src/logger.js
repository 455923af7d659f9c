import pino from 'pino';

// URLs, error messages and database details can quote user input, so none of them is logged.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    stackFrames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  }),
};

export function createLogger({ level, destination }) {
  return pino({ level, serializers }, destination);
}
