import type { FakeUser } from './state';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(`${status} ${code}`);
  }
}

export interface RouteRequest<Body> {
  body: Body;
  query: URLSearchParams;
  /** The values of the `:name` segments of the route's path. */
  params: Record<string, string>;
  /** Throws a 401 unless the request has a valid access token. */
  getUser: () => FakeUser;
}

/** Returns the JSON body, or undefined for a 204. Throws `HttpError` for an error response. */
export type RouteHandler<Body = never> = (request: RouteRequest<Body>) => unknown;

export interface Route {
  method: string;
  path: string;
  handle: RouteHandler;
}

/** Returns the path parameters, or null if `route` is for another request. */
export function matchRoute(route: Route, method: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && route.method === method ? { ...match.groups } : null;
}

export function buildJsonResponse(body: unknown, status = 200): Response {
  return body === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

export function buildErrorResponse({ status, code, message, retryAfterSeconds }: HttpError): Response {
  return buildJsonResponse({ code, message, retryAfterSeconds }, status);
}
