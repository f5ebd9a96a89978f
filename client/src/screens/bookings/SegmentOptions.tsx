import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { deleteSegment, type Segment } from "../../sync";
import { confirmAction, ListCard, ListRow } from "../../ui";
import type { SegmentActions } from "./useSegmentActions";

type Props = { tripId: string; segment: Segment; actions: SegmentActions };

export function SegmentOptions({ tripId, segment, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDerived, isSkipped, status } = segment;
  const removal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("bookings.deleteTitle"),
      message: t("bookings.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteSegment(tripId, segment);
  });
  return (
    <ListCard inset={48}>
      {status === "booked" && (
        <ListRow
          icon={RotateCcw}
          title={t("bookings.markNotBooked")}
          trailing={false}
          onPress={() => actions.changeSegment({ status: "todo" })}
        />
      )}
      {status === "todo" && (isDerived || isSkipped) && (
        <ListRow
          icon={isSkipped ? RotateCcw : Ban}
          title={t(isSkipped ? "bookings.unskip" : "bookings.skip")}
          subtitle={isSkipped ? undefined : t("bookings.skipHint")}
          trailing={false}
          onPress={() => actions.changeSegment({ isSkipped: !isSkipped })}
        />
      )}
      {!isDerived && (
        <ListRow
          icon={Trash}
          color="danger"
          title={t("bookings.delete")}
          trailing={false}
          onPress={removal.mutate}
        />
      )}
    </ListCard>
  );
}
