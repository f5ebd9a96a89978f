import { canEditTrip, type Trip } from "../../../sync";
import { ListCard } from "../../../ui";
import { DatesRow } from "./DatesRow";
import { HubTileGrid } from "./HubTile";
import { ShareRow } from "./ShareRow";
import { StudioTile } from "./StudioTile";

/** What Trip Detail leads to. Write a row's condition here, so that its divider goes with it. */
export function TripHub({ trip }: { trip: Trip }) {
  return (
    <>
      <HubTileGrid>{canEditTrip(trip) && <StudioTile trip={trip} />}</HubTileGrid>
      <ListCard inset={48}>
        <ShareRow trip={trip} />
        {canEditTrip(trip) && <DatesRow trip={trip} />}
      </ListCard>
    </>
  );
}
