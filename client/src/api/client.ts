import axios, { type AxiosRequestConfig } from "axios";
import { convertAxiosError } from "./errors";
import type { paths } from "./schema";

const REQUEST_TIMEOUT_MS = 20_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

httpClient.interceptors.response.use(null, (error) => Promise.reject(convertAxiosError(error)));

/** The absolute URL of a path on the server, such as a city's `imagePath`. */
export function getServerUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

type Method = "get" | "post" | "put" | "patch" | "delete";
type Json<Body> = { content: { "application/json": Body } };

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type RequestOptions<Operation> = Pick<AxiosRequestConfig, "headers" | "signal"> &
  (Operation extends { parameters: infer Parameters }
    ? Omit<Parameters, "header" | "cookie">
    : never) &
  (Operation extends { requestBody: Json<infer Body> } ? { body: Body } : { body?: never });

type JsonBody<Response> = Response extends Json<infer Body> ? Body : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;

type UntypedOptions = AxiosRequestConfig & {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
};

/** Calls an operation of the OpenAPI file. Rejects with an `ApiError`. */
export async function sendRequest<M extends Method, P extends PathWith<M>>(
  method: M,
  pathTemplate: P,
  options: RequestOptions<paths[P][M]>,
): Promise<ResponseBody<paths[P][M]>> {
  const { path = {}, query, body, ...config } = options as UntypedOptions;
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(`${path[name]}`));
  const response = await httpClient.request({ ...config, method, url, params: query, data: body });
  return response.data;
}
