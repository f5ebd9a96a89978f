import { useNavigation } from "@react-navigation/native";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Copy from "lucide-react-native/icons/copy";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteTrip, useLeaveTrip } from "../../hooks/useTripRemoval";
import { canEditTrip, type Trip } from "../../sync";
import { ListCard, ListRow, Sheet } from "../../ui";
import { DuplicateSheet } from "./DuplicateSheet";
import { RenameSheet } from "./RenameSheet";

export function TripMenu({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteTrip = useDeleteTrip(trip);
  const leaveTrip = useLeaveTrip(trip);
  const [form, setForm] = useState<"rename" | "duplicate" | null>(null);
  if (form === "rename") return <RenameSheet trip={trip} onClose={onClose} />;
  if (form === "duplicate") return <DuplicateSheet trip={trip} onClose={onClose} />;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={t("trips.detail.menu")} background="page" onClose={onClose}>
      <ListCard inset={48}>
        {canEditTrip(trip) && (
          <ListRow
            icon={Pencil}
            title={t("trips.detail.rename")}
            onPress={() => setForm("rename")}
          />
        )}
        {canEditTrip(trip) && (
          <ListRow
            icon={CalendarRange}
            title={t("trips.settings.title")}
            onPress={() =>
              closeAndRun(() => navigation.navigate("TripSettings", { tripId: trip.id }))
            }
          />
        )}
        <ListRow
          icon={Copy}
          title={t("trips.detail.duplicate")}
          onPress={() => setForm("duplicate")}
        />
      </ListCard>
      <ListCard>
        {trip.role === "owner" ? (
          <ListRow
            icon={Trash2}
            color="danger"
            title={t("trips.detail.delete")}
            trailing={false}
            onPress={() => closeAndRun(deleteTrip)}
          />
        ) : (
          <ListRow
            icon={LogOut}
            color="danger"
            title={t("share.leave")}
            trailing={false}
            onPress={() => closeAndRun(leaveTrip)}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
