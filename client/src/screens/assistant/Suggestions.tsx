import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Gauge from "lucide-react-native/icons/gauge";
import IdCard from "lucide-react-native/icons/id-card";
import Sparkles from "lucide-react-native/icons/sparkles";
import TrainFront from "lucide-react-native/icons/train-front";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AiIntro } from "../../components/ai/AiIntro";
import { useCities } from "../../hooks/useCatalog";
import { canEditTrip, type Trip } from "../../sync";
import { Chip, ListCard, ListRow, type LucideIcon, SCREEN_MARGIN, Text } from "../../ui";

const TOPICS = [
  { topic: "food", icon: Utensils },
  { topic: "cost", icon: Wallet },
  { topic: "bookings", icon: CalendarCheck },
  { topic: "pass", icon: TrainFront },
  { topic: "pace", icon: Gauge },
  { topic: "entry", icon: IdCard },
  { topic: "day", icon: Sparkles },
] as const;

function useSuggestions(trip: Trip): { text: string; icon: LucideIcon }[] {
  const { t } = useTranslation();
  const city = useCities().getCityName(trip.stops[0]?.cityId ?? "");
  return TOPICS.filter(({ topic }) => topic !== "day" || canEditTrip(trip)).map(
    ({ topic, icon }) => ({ text: t(`assistant.suggestions.${topic}`, { city }), icon }),
  );
}

/** Without `onAsk`, the suggestions are only examples. */
type Props = { trip: Trip; onAsk?: (text: string) => void };

/** The empty conversation. */
export function Welcome({ trip, onAsk }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <AiIntro title={t("assistant.welcome.title")} message={t("assistant.welcome.message")} />
      <ListCard inset={48}>
        {useSuggestions(trip).map(({ text, icon }) => (
          <ListRow key={text} icon={icon} title={text} onPress={onAsk && (() => onAsk(text))} />
        ))}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t("assistant.welcome.privacy")}
      </Text>
    </>
  );
}

export function SuggestionChips({ trip, onAsk }: Props) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, opacity: onAsk ? 1 : 0.5 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 }}
    >
      {useSuggestions(trip).map(({ text, icon }) => (
        <Chip key={text} label={text} icon={icon} onPress={() => onAsk?.(text)} />
      ))}
    </ScrollView>
  );
}
