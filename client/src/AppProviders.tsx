import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { type Adapters, AdaptersContext } from "./adapters";
import { queryClient } from "./api/queryClient";
import { UiProvider } from "./ui";

export function AppProviders({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <UiProvider>{children}</UiProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
