import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { usePackGate } from "../../hooks/usePacks";
import { type Segment, type SegmentContent, updateSegment } from "../../sync";
import { showToast } from "../../ui";

export function useSegmentActions(tripId: string, segment: Segment) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked, runUnlocked } = usePackGate("alerts");
  const { permission, askForPermission } = useNotificationPermission();
  const { mutate: changeSegment } = useAction((changes: Partial<SegmentContent>) =>
    updateSegment(tripId, segment, changes),
  );
  const openForm = (initial?: Partial<SegmentContent>) =>
    navigation.navigate("BookingForm", { tripId, segmentId: segment.id, initial });

  return {
    changeSegment,
    openForm,
    isAlertOn: isUnlocked && segment.alertOn,
    setAlert(alertOn: boolean) {
      runUnlocked(() => {
        changeSegment({ alertOn });
        if (alertOn && permission === "undetermined") void askForPermission();
      });
    },
    markBooked() {
      const action = { label: t("bookings.addDetails"), onPress: () => openForm() };
      changeSegment(
        { status: "booked" },
        { onSuccess: () => showToast({ message: t("bookings.markedBooked"), action }) },
      );
    },
  };
}

export type SegmentActions = ReturnType<typeof useSegmentActions>;
