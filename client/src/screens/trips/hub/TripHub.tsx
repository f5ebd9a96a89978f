import { canOpenChat } from "../../../hooks/useChat";
import { canEditTrip, type Trip } from "../../../sync";
import { ListCard } from "../../../ui";
import { AssistantRow } from "./AssistantRow";
import { BookingsTile } from "./BookingsTile";
import { ChecklistLinkRow } from "./ChecklistLinkRow";
import { DatesRow } from "./DatesRow";
import { EurailTile } from "./EurailTile";
import { GuidebookRow } from "./GuidebookRow";
import { HubTileGrid } from "./HubTile";
import { ItineraryTile } from "./ItineraryTile";
import { OnTripRow } from "./OnTripRow";
import { PlannerChatRow } from "./PlannerChatRow";
import { PublishRow } from "./PublishRow";
import { QuoteRow } from "./QuoteRow";
import { ShareRow } from "./ShareRow";
import { StudioTile } from "./StudioTile";

/** What Trip Detail leads to. Write a row's condition here, so that its divider goes with it. */
export function TripHub({ trip }: { trip: Trip }) {
  return (
    <>
      <HubTileGrid>
        <ItineraryTile trip={trip} />
        <BookingsTile trip={trip} />
        {canEditTrip(trip) && <StudioTile trip={trip} />}
        <EurailTile trip={trip} />
      </HubTileGrid>
      <ListCard inset={48}>
        <QuoteRow trip={trip} />
        <GuidebookRow trip={trip} />
        <ShareRow trip={trip} />
      </ListCard>
      <ListCard inset={48}>
        {trip.role !== "planner" && <AssistantRow trip={trip} />}
        {canOpenChat(trip) && <PlannerChatRow trip={trip} />}
        <ChecklistLinkRow trip={trip} />
        <OnTripRow trip={trip} />
      </ListCard>
      {canEditTrip(trip) && (
        <ListCard inset={48}>
          <DatesRow trip={trip} />
          {trip.role === "owner" && <PublishRow trip={trip} />}
        </ListCard>
      )}
    </>
  );
}
