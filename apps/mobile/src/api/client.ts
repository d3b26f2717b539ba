import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, isCancel } from 'axios';

import { ApiError, isUnauthorizedError, OfflineError } from './errors';
import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathOf<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];

type JsonOf<Content> = Content extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

interface TransportOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type OptionsOf<Operation> = TransportOptions &
  (Operation extends { parameters: { path: infer Path } } ? { path: Path } : unknown) &
  (Operation extends { parameters: { query?: infer Query } } ? { query?: Query } : unknown) &
  (Operation extends { requestBody: infer Body } ? { body: JsonOf<Body> } : unknown);

interface RequestOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

type RequestFunction<M extends Method> = <Path extends PathOf<M>>(
  pathTemplate: Path,
  options?: OptionsOf<paths[Path][M]>,
) => Promise<ResponseOf<paths[Path][M]>>;

/** The server's JSON routes, typed from its OpenAPI file. Rejects with ApiError or OfflineError. */
export type ApiClient = { [M in Method]: RequestFunction<M> };

export type HttpResponse = Pick<AxiosResponse, 'status' | 'data' | 'headers'>;

export interface Credentials {
  getAccessToken: () => string;
  /** Rejects with a 401 ApiError if the session has ended. */
  refreshAccessToken: () => Promise<string>;
}

/** Calls `sendRequest` with the access token and, after a 401, once more with a refreshed one. */
export async function sendWithAccessToken<Result>(
  credentials: Credentials,
  sendRequest: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(credentials.getAccessToken());
  } catch (error) {
    if (!isUnauthorizedError(error)) throw error;
    return sendRequest(await credentials.refreshAccessToken());
  }
}

export function createApiClient(http: AxiosInstance, credentials?: Credentials): ApiClient {
  function createRequestFunction<M extends Method>(method: M): RequestFunction<M> {
    const sendRequest = (pathTemplate: string, options: RequestOptions = {}): Promise<unknown> => {
      const config = buildConfig(method, pathTemplate, options);
      if (!credentials) return fetchJson(http, config);
      return sendWithAccessToken(credentials, (accessToken) =>
        fetchJson(http, { ...config, headers: { Authorization: `Bearer ${accessToken}` } }),
      );
    };
    return sendRequest as RequestFunction<M>;
  }

  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
  };
}

function buildConfig(
  method: Method,
  pathTemplate: string,
  { path = {}, query, body, signal, timeoutMs }: RequestOptions,
): AxiosRequestConfig {
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return { method, url, params: query, data: body, signal, timeout: timeoutMs };
}

async function fetchJson(http: AxiosInstance, config: AxiosRequestConfig): Promise<unknown> {
  return readResponse(await sendHttpRequest(http, config));
}

/** Resolves for any status. */
export function sendHttpRequest(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<HttpResponse> {
  return http.request({ ...config, validateStatus: null }).catch((error) => {
    if (isCancel(error)) throw error;
    throw new OfflineError(`The request got no response: ${error.message}`);
  });
}

/** Returns the JSON body, or throws ApiError or OfflineError. */
export function readResponse({ status, data, headers }: HttpResponse): unknown {
  if (status === 204) return undefined;

  const isJson = typeof data === 'object' && data !== null;
  if (isJson && status < 300) return data;
  if (isJson && status < 500 && typeof data.code === 'string') {
    throw new ApiError(status, data, Number(headers['retry-after']) || undefined);
  }
  throw new OfflineError(`The response with status ${status} is not an answer from the API.`);
}
