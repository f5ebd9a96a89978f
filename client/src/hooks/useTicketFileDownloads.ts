import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useAdapters } from "../adapters";
import { getRemoteTicketFile, TICKET_COLLECTION } from "../api/bookings";
import { ensureSavedFile, pruneSavedFiles } from "../api/files";
import { tripsAtom } from "../sync";
import { getToday } from "../utils/dates";
import { getEndDate } from "../utils/tripProgress";

/** Mounted once. Saves the tickets of coming trips, so that they open offline without a first tap. */
export function useTicketFileDownloads(): void {
  const { fileStore } = useAdapters();
  const trips = useAtomValue(tripsAtom);
  const files = trips.flatMap((trip) =>
    trip.segments.flatMap((segment) =>
      segment.files.map((file) => ({
        ...getRemoteTicketFile({ tripId: trip.id, segmentId: segment.id }, file),
        isNeeded: getEndDate(trip) >= getToday(),
      })),
    ),
  );
  const fileIds = files.map(({ id }) => id);
  useQuery({
    queryKey: ["ticketDownloads", fileIds],
    enabled: trips.length > 0,
    async queryFn() {
      await pruneSavedFiles(fileStore, TICKET_COLLECTION, fileIds);
      for (const file of files.filter(({ isNeeded }) => isNeeded)) {
        // A failed download is tried again on the next focus or reconnect.
        await ensureSavedFile(fileStore, file).catch(() => null);
      }
      return null;
    },
    staleTime: 0,
  });
}
