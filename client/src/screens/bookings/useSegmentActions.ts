import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { usePackGate } from "../../hooks/usePacks";
import { type Segment, type SegmentContent, updateSegment } from "../../sync";
import { playSuccessHaptic, showToast } from "../../ui";

export type SegmentActions = {
  changeSegment: (changes: Partial<SegmentContent>) => void;
  openForm: (initial?: Partial<SegmentContent>) => void;
  isAlertLocked: boolean;
  isAlertOn: boolean;
  setAlert: (alertOn: boolean) => void;
  markBooked: () => void;
};

export function useSegmentActions(tripId: string, segment: Segment): SegmentActions {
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
    isAlertLocked: !isUnlocked,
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
        {
          onSuccess() {
            playSuccessHaptic();
            showToast({ message: t("bookings.markedBooked"), action });
          },
        },
      );
    },
  };
}
