import type { ReactNode } from "react";
import { SkeletonRows } from "../ui";
import { ErrorState } from "./ErrorState";

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's data, even when stale; without data, its skeleton, error or offline state. */
export function QueryView<Data>({ query, skeleton = <SkeletonRows />, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
