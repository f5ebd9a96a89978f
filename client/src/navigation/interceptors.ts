import { getDefaultStore } from "jotai";
import type { TokenStore } from "../adapters/tokenStore";
import { httpClient } from "../api/client";
import { ApiError } from "../api/errors";
import { suspendSession } from "../api/session";
import type { Feature } from "../state/packs";
import { tokenAtom } from "../state/session";
import { paywallPrompt, signInPrompt } from "./prompts";

/** Chooses the Paywall's headline. */
const FEATURE_BY_PATH_SUFFIX: Record<string, Feature> = {
  "/quotes": "quotes",
  "/eurail-comparison": "eurail",
  "/guidebooks": "guidebook",
  "/ai/itinerary": "aiItinerary",
  "/chat": "assistant",
};

/**
 * Sends the token with every call. A 401 returns to sign-in. A 402 opens the Paywall, and the call
 * is sent again after a purchase, so its caller sees the 402 only if the user declines.
 */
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
    if (isCurrentSession && error.status === 402 && error.requiredPack) {
      const { method, url = "" } = error.request;
      const params = { pack: error.requiredPack, feature: findFeature(url) };
      if (await paywallPrompt.open(`${method} ${url}`, params))
        return httpClient.request(error.request);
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

function findFeature(url: string): Feature | undefined {
  return Object.entries(FEATURE_BY_PATH_SUFFIX).find(([suffix]) => url.endsWith(suffix))?.[1];
}
