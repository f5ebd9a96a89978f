import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../hooks/useSyncStatus";
import { Tag } from "../ui";

const APPEARANCES = {
  saved: { tone: "neutral", icon: Check },
  saving: { tone: "neutral", icon: RefreshCw },
  waiting: { tone: "amber", icon: Clock },
  notSynced: { tone: "danger", icon: TriangleAlert },
} as const;

/** "Saved", "3 edits waiting" or "Not synced". */
export function SyncStatusTag({ tripId, hidesSaved }: { tripId: string; hidesSaved?: boolean }) {
  const { t } = useTranslation();
  const { state, pendingCount } = useSyncStatus(tripId);
  if (hidesSaved && state === "saved") return null;
  return <Tag label={t(`sync.${state}`, { count: pendingCount })} {...APPEARANCES[state]} />;
}
