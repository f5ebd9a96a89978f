import { useTranslation } from "react-i18next";
import { Button, SkeletonRows } from "../ui";

type PagedQuery = {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

/** For a list's `onEndReached`. After a failure, only Retry asks again. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
}

/** The footer of a paged list. */
export function NextPageStatus({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonRows rowCount={1} />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t(query.isFetchNextPageError ? "common.retry" : "explore.showMore")}
      variant="secondary"
      size="medium"
      onPress={query.fetchNextPage}
    />
  );
}
