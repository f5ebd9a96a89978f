import { useAction } from "./useAction";

/** The props of a `RefreshControl`. Only a pull shows the spinner, and a failure shows a toast. */
export function usePullToRefresh(refresh: () => Promise<void>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const { isPending, mutate } = useAction(refresh);
  return { refreshing: isPending, onRefresh: () => mutate() };
}
