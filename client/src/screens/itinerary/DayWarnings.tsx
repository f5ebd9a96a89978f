import CalendarX from "lucide-react-native/icons/calendar-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useTranslation } from "react-i18next";
import { getItemTitle } from "../../components/itinerary/itemAppearance";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Banner } from "../../ui";
import { type DayPlan, listPlaceEntries } from "../../utils/dayPlans";

const ESTIMATE_STEP_MINUTES = 30;

export function DayWarnings({ plan }: { plan: DayPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCountryName } = useCities();
  const closedNames = listPlaceEntries(plan)
    .filter((entry) => entry.isClosed)
    .map(({ item }) => getItemTitle(item, format));
  const holidays = plan.warnings.filter((warning) => warning.kind === "publicHoliday");
  const fullDay = plan.warnings.find((warning) => warning.kind === "fullDay");

  function formatEstimate(minutes: number, round: (value: number) => number): string {
    return format.duration(round(minutes / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES);
  }

  return (
    <>
      {closedNames.length > 0 && (
        <Banner
          icon={CalendarX}
          tone="danger"
          title={t("itinerary.warnings.closedTitle", {
            names: [...new Set(closedNames)].join(", "),
          })}
          message={t("itinerary.warnings.closedMessage")}
        />
      )}
      {holidays.map((holiday) => (
        <Banner
          key={holiday.country}
          icon={PartyPopper}
          tone="amber"
          title={t("itinerary.warnings.holidayTitle", {
            country: getCountryName(holiday.country),
            name: format.name(holiday),
          })}
          message={t("itinerary.warnings.holidayMessage")}
        />
      ))}
      {fullDay && (
        <Banner
          icon={Hourglass}
          tone="amber"
          title={t("itinerary.warnings.fullTitle")}
          message={t(
            fullDay.availableMinutes < ESTIMATE_STEP_MINUTES
              ? "itinerary.warnings.travelMessage"
              : "itinerary.warnings.fullMessage",
            {
              planned: formatEstimate(fullDay.plannedMinutes, Math.ceil),
              available: formatEstimate(fullDay.availableMinutes, Math.floor),
            },
          )}
        />
      )}
    </>
  );
}
