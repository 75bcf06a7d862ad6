import { ApiError } from '@staffetta/server/http/api-error';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const patternOf = (path) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)').replace('*', '.*')}$`);

function createResponse() {
  const answer = { status: 200, headers: { 'Content-Type': 'application/json; charset=utf-8' } };
  const response = {
    answer,
    status(status) {
      answer.status = status;
      return response;
    },
    set: (name, value) => (answer.headers[name] = value),
    json: (body) => (answer.text = JSON.stringify(body)),
    end: () => (answer.text = ''),
  };

  return response;
}

/** Routes as Express declares them, with no socket and no timer. A handler that does not answer passes the request on. */
export function createRouter() {
  const layers = [];
  const add = (method, path, handlers) => layers.push({ method, pattern: patternOf(path), handlers });

  async function dispatch(request, response) {
    for (const { method = request.method, pattern, handlers } of layers) {
      const match = method === request.method && pattern.exec(request.path);

      if (!match) continue;

      const params = Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]);

      request.params = Object.fromEntries(params);

      for (const handler of handlers) {
        await handler(request, response);
        if ('text' in response.answer) return;
      }
    }

    throw new ApiError(404, 'not_found');
  }

  return {
    ...Object.fromEntries(METHODS.map((method) => [method, (path, ...handlers) => add(method, path, handlers)])),
    use: (...handlers) => add(undefined, '*', handlers),

    /** Gives `{ status, headers, text }`. */
    async handle(request) {
      const response = createResponse();

      await dispatch(request, response).catch((error) => {
        if (!(error instanceof ApiError)) throw error;
        response.status(error.status).json({ error: { code: error.code, ...error.extra } });
      });

      return response.answer;
    },
  };
}
