import { AxiosError } from "axios";
import { httpClient } from "../src/api/client";
import { cityList, templateList } from "./fixtures/catalog";

export const refusals = {
  unauthorized: { status: 401, body: { code: "unauthorized", message: "No valid token." } },
  packRequired: {
    status: 402,
    body: { code: "pack_required", message: "Pack required.", requiredPack: "self" },
  },
  conflict: { status: 409, body: { code: "conflict", message: "The trip has changed." } },
  serverError: { status: 500, body: { code: "internal_server_error", message: "Failed." } },
  offline: { errorCode: AxiosError.ERR_NETWORK },
  timeout: { errorCode: AxiosError.ETIMEDOUT },
};

const handlers = new Map();

/** Answers the app's HTTP calls with fixed JSON. A route is written "GET /cities". */
export const fakeApi = {
  requests: [],

  /** `body` is the JSON of a 200, or a function from the request to it. */
  answer(route, body) {
    handlers.set(route, async (request) => ({
      status: 200,
      body: typeof body === "function" ? await body(request) : body,
    }));
  },

  /** `refusal` is one of `refusals`, or any `{status, body}`. */
  refuse(route, refusal) {
    handlers.set(route, () => refusal);
  },

  /** `handler` maps each request to a `{status, body}` or one of `refusals`. */
  handle(route, handler) {
    handlers.set(route, handler);
  },
  listRequests(route) {
    return fakeApi.requests.filter((request) => request.route === route);
  },

  reset() {
    handlers.clear();
    fakeApi.requests = [];
    fakeApi.answer("GET /cities", cityList);
    fakeApi.answer("GET /templates", templateList);
  },
};

httpClient.defaults.baseURL = "https://api.example.com";
httpClient.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
  const request = { route, body, query: config.params, headers: config.headers };
  fakeApi.requests.push(request);

  const notFound = { status: 404, body: { code: "not_found", message: `No answer for ${route}.` } };
  const answer = (await handlers.get(route)?.(request)) ?? notFound;
  if (answer.errorCode) throw new AxiosError("No response.", answer.errorCode, config);
  const response = { status: answer.status, data: answer.body, headers: {}, config };
  if (answer.status >= 400) throw new AxiosError("Refused.", undefined, config, null, response);
  return response;
};
