import type {
  HttpMethod,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Route,
} from '../api/types';
import type { Backend, Credentials } from './backend';
import { ApiError } from './errors';
import type { HttpRequest, TransferOptions } from './httpTransport';

interface RequestOptions<
  Method extends HttpMethod,
  Path extends Route<Method>,
> extends TransferOptions {
  path?: PathParameters<Method, Path>;
  query?: QueryParameters<Method, Path>;
  body?: RequestBody<Method, Path>;
}

/** An HTTP client whose routes, parameters and bodies are typed by the OpenAPI file. */
export function createApiClient(backend: Backend, credentials?: Credentials) {
  function getHeaders(): Record<string, string> {
    return credentials ? { Authorization: `Bearer ${credentials.getToken()}` } : {};
  }

  function createMethod<Method extends HttpMethod>(method: Method) {
    return async <Path extends Route<Method>>(
      route: Path,
      options?: RequestOptions<Method, Path>,
    ) => {
      const request = { ...options, method, route, headers: getHeaders() } as HttpRequest;
      try {
        return (await backend.sendRequest(request)) as ResponseBody<Method, Path>;
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) {
          credentials?.onUnauthorized(error.code);
        }
        throw error;
      }
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    /** The absolute URL and headers with which a native downloader or player loads `path`. */
    getFileSource: (path: string) => ({ uri: backend.baseUrl + path, headers: getHeaders() }),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
