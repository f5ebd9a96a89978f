import { type InternalAxiosRequestConfig, isAxiosError } from "axios";
import type { Schemas } from "./types";

type ErrorBody = Schemas["ErrorResponse"];

/** A failed call. Without a response, `status` is null and `code` is "offline" or "timeout". */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly requiredPack: ErrorBody["requiredPack"];
  /** The call that the server refused. */
  readonly request?: InternalAxiosRequestConfig;

  constructor(status: number | null, body: ErrorBody, request?: InternalAxiosRequestConfig) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.requiredPack = body.requiredPack;
    this.request = request;
  }
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | undefined>(error)) return error;
  const { response, message } = error;
  if (!response) {
    return new ApiError(null, {
      code: error.code === "ETIMEDOUT" ? "timeout" : "offline",
      message,
    });
  }
  // A proxy in front of the server answers without the error shape.
  const body = response.data?.code ? response.data : { code: "unknown", message };
  return new ApiError(response.status, body, error.config);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
