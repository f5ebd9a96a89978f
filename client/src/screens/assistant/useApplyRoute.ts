import type { Schemas } from "../../api/types";
import { useAction } from "../../hooks/useAction";
import type { ProposalControls } from "../../hooks/useApplyDraft";
import { type Trip, updateTrip } from "../../sync";
import { playSuccessHaptic } from "../../ui";

type Route = Schemas["ProposedRoute"];

function isSameRoute(first: Route, second: Route): boolean {
  const describe = ({ days, stops }: Route) =>
    JSON.stringify([days, stops.map(({ id, cityId, nights }) => [id, cityId, nights])]);
  return describe(first) === describe(second);
}

/** A proposal applies only to the route that it was made for, so it overwrites no later edit. */
export function useApplyRoute(
  trip: Trip,
  { before, after }: Schemas["RouteProposal"],
): ProposalControls {
  const save = useAction((route: Route) => updateTrip(trip, route));
  const openState = isSameRoute(trip, before) ? "open" : "outdated";
  return {
    state: isSameRoute(trip, after) ? "applied" : openState,
    isBusy: save.isPending,
    apply: () => save.mutate(after, { onSuccess: playSuccessHaptic }),
    undo: () => save.mutate(before),
  };
}
