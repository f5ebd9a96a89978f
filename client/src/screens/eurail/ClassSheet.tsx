import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import type { EurailChoices } from "../../state/eurailChoices";
import { canEditTrip, type Trip } from "../../sync";
import { Card, ListCard, ListRow, SegmentedControl, Sheet } from "../../ui";

type TravelClass = EurailChoices["travelClass"];

type Props = {
  trip: Trip;
  travelClass: TravelClass;
  onChange: (travelClass: TravelClass) => void;
  onClose: () => void;
};

const TRAVEL_CLASSES: TravelClass[] = ["second", "first"];

export function ClassSheet({ trip, travelClass, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function editParty(): void {
    onClose();
    navigation.navigate("TripSettings", { tripId: trip.id });
  }

  return (
    <Sheet title={t("eurail.classTitle")} background="page" onClose={onClose}>
      <Card padding={12}>
        <SegmentedControl
          options={TRAVEL_CLASSES.map((value) => ({ value, label: t(`eurail.classes.${value}`) }))}
          value={travelClass}
          onChange={onChange}
        />
      </Card>
      <ListCard>
        <ListRow
          icon={Users}
          title={t("tripForm.ages", { ages: trip.party.ages.join(", ") })}
          subtitle={t("tripForm.partyHint")}
          onPress={canEditTrip(trip) ? editParty : undefined}
        />
      </ListCard>
    </Sheet>
  );
}
