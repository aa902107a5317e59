/** Helpers over schema.d.ts, which `npm run generate:api` writes from the server's OpenAPI file. */
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes that support `Method`. */
export type Route<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = NonNullable<
  paths[Path][Method]
>;

export type PathParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { path: infer Parameters } } ? Parameters : never;

export type QueryParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { query?: infer Query } }
    ? NonNullable<Query>
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: { content: infer Content } }
    ? Content extends { 'application/json': infer Body }
      ? Body
      : FormData
    : never;

type BodyOf<Response> = Response extends { content: infer Content } ? Content[keyof Content] : void;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? BodyOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** The query parameters of a list route, without those of paging. */
export type ListFilters<Path extends Route<'get'>> = Omit<QueryParameters<'get', Path>, 'cursor'>;

export type Page<Item> = Omit<Schemas['Page_SubjectResponse_'], 'items'> & { items: Item[] };
