import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Switch } from "../../ui";
import type { SegmentActions } from "./useSegmentActions";

export function AlertSwitch({ title, actions }: { title: string; actions: SegmentActions }) {
  const { t } = useTranslation();
  const offIcon = actions.isAlertLocked ? Lock : BellOff;
  return (
    <Switch
      accessibilityLabel={t("bookings.alertFor", { title })}
      icon={actions.isAlertOn ? Bell : offIcon}
      isOn={actions.isAlertOn}
      onChange={actions.setAlert}
    />
  );
}
