import { useNavigation } from "@react-navigation/native";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { getRemoteTicketFile } from "../../api/bookings";
import { useOpenFile } from "../../hooks/useSavedFile";
import type { Segment } from "../../sync";
import { Button, type ButtonProps } from "../../ui";

type Props = Pick<ButtonProps, "size" | "variant" | "flex"> & {
  tripId: string;
  segment: Segment;
  isShort?: boolean;
};

/** Opens a booking's only file. With none or several, it opens the booking. */
export function TicketButton({ tripId, segment, isShort, ...props }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFile = useOpenFile();
  const path = { tripId, segmentId: segment.id };
  const [file, secondFile] = segment.files;
  const labelWithoutFile = segment.status === "booked" ? "onTrip.showBooking" : "bookings.bookNow";
  const label = t(file ? "onTrip.showTicket" : labelWithoutFile);
  return (
    <Button
      {...props}
      label={isShort ? t("itinerary.ticket") : label}
      accessibilityLabel={label}
      icon={Ticket}
      isLoading={openFile.isPending}
      onPress={() =>
        file && !secondFile
          ? openFile.mutate(getRemoteTicketFile(path, file))
          : navigation.navigate("Booking", path)
      }
    />
  );
}
