import { useGuidePrefetch } from "../../hooks/useTripGuides";

/** A component of its own, so that an edit of a trip does not re-render the navigator. */
export function GuidePrefetcher() {
  useGuidePrefetch();
  return null;
}
