import { getDefaultStore } from "jotai";
import type { TokenStore } from "../adapters/tokenStore";
import { httpClient } from "../api/client";
import { ApiError } from "../api/errors";
import { suspendSession } from "../api/session";
import { tokenAtom } from "../state/session";
import { signInPrompt } from "./prompts";

/** Sends the token with every call, and returns to sign-in when the server refuses it. */
export function installSessionInterceptors(tokenStore: TokenStore): () => void {
  const { request, response } = httpClient.interceptors;

  const requestId = request.use(
    (config) => {
      const authorization = getAuthorization();
      if (authorization) config.headers.setAuthorization(authorization, false);
      return config;
    },
    null,
    // Reads the token when the call is made, before another account can sign in.
    { synchronous: true },
  );

  const responseId = response.use(null, async (error: unknown) => {
    if (!(error instanceof ApiError) || !error.request) throw error;
    const isCurrentSession = error.request.headers.Authorization === getAuthorization();
    if (isCurrentSession && error.status === 401) {
      void signInPrompt.open("session", {});
      await suspendSession(tokenStore);
    }
    throw error;
  });

  return () => {
    request.eject(requestId);
    response.eject(responseId);
  };
}

function getAuthorization(): string | null {
  const token = getDefaultStore().get(tokenAtom);
  return token && `Bearer ${token}`;
}
