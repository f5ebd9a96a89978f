import BedDouble from "lucide-react-native/icons/bed-double";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Companions } from "../../api/catalog";
import type { Schemas } from "../../api/types";
import { useDefaultParties } from "../../hooks/useCatalog";
import {
  Button,
  colors,
  Divider,
  IconButton,
  ListCard,
  ListRow,
  Row,
  radii,
  Sheet,
  Stepper,
  Text,
  TextInput,
} from "../../ui";
import { getMinRoomCount, MAX_AGE, MAX_TRAVELLER_COUNT } from "../../utils/tripLimits";

type Party = Schemas["Party"];

const NEW_TRAVELLER_AGE = 30;
const MAX_INLINE_AGE_COUNT = 2;

type Props = {
  companions: Companions;
  /** Null shows the default party of `companions`. */
  value: Party | null;
  onChange: (party: Party) => void;
};

export function PartyField({ companions, value, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: defaultParties } = useDefaultParties();
  const party = value ?? defaultParties?.[companions];
  if (!party) return null;
  const travellers = t("tripForm.travellers", { count: party.ages.length });
  const ages = t("tripForm.ages", { ages: party.ages.join(", ") });
  return (
    <>
      <ListCard>
        <ListRow
          icon={BedDouble}
          title={`${travellers} · ${t("tripForm.rooms", { count: party.roomCount })}`}
          {...(party.ages.length > MAX_INLINE_AGE_COUNT ? { subtitle: ages } : { value: ages })}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <PartySheet party={party} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PartySheet({
  party,
  onChange,
  onClose,
}: {
  party: Party;
  onChange: Props["onChange"];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { ages, roomCount } = party;

  function setAges(nextAges: number[]): void {
    const fittingRoomCount = Math.max(roomCount, getMinRoomCount(nextAges.length));
    onChange({ ages: nextAges, roomCount: Math.min(fittingRoomCount, nextAges.length) });
  }

  return (
    <Sheet title={t("tripForm.partyTitle")} onClose={onClose}>
      <Text variant="bodySmall" color="muted">
        {t("tripForm.partyHint")}
      </Text>
      {ages.map((age, index) => {
        const label = t("tripForm.traveller", { number: index + 1 });
        return (
          <Row key={label} gap={8}>
            <Text variant="label" flex>
              {label}
            </Text>
            <Text color="muted">{t("tripForm.age")}</Text>
            <AgeInput
              label={`${label}, ${t("tripForm.age")}`}
              age={age}
              onChange={(nextAge) =>
                setAges(ages.map((other, otherIndex) => (otherIndex === index ? nextAge : other)))
              }
            />
            <IconButton
              icon={X}
              variant="plain"
              size={32}
              accessibilityLabel={t("common.remove", { name: label })}
              isDisabled={ages.length === 1}
              onPress={() => setAges(ages.filter((_, otherIndex) => otherIndex !== index))}
            />
          </Row>
        );
      })}
      <Button
        label={t("tripForm.addTraveller")}
        icon={Plus}
        variant="accentTint"
        size="medium"
        isDisabled={ages.length >= MAX_TRAVELLER_COUNT}
        onPress={() => setAges([...ages, NEW_TRAVELLER_AGE])}
      />
      <Divider />
      <Row>
        <Text variant="label" flex>
          {t("tripForm.roomCount")}
        </Text>
        <Stepper
          label={t("tripForm.roomCount")}
          value={roomCount}
          min={getMinRoomCount(ages.length)}
          max={ages.length}
          onChange={(nextRoomCount) => onChange({ ages, roomCount: nextRoomCount })}
        />
      </Row>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}

/** Keeps the last valid age while the field is empty. */
function AgeInput({
  label,
  age,
  onChange,
}: {
  label: string;
  age: number;
  onChange: (age: number) => void;
}) {
  const [isEmpty, setIsEmpty] = useState(false);

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, "");
    setIsEmpty(digits === "");
    if (digits !== "" && Number(digits) <= MAX_AGE) onChange(Number(digits));
  }

  return (
    <TextInput
      accessibilityLabel={label}
      inputMode="numeric"
      onBlur={() => setIsEmpty(false)}
      onChangeText={changeText}
      selectTextOnFocus
      style={styles.ageInput}
      value={isEmpty ? "" : String(age)}
    />
  );
}

const styles = StyleSheet.create({
  ageInput: {
    width: 64,
    height: 44,
    textAlign: "center",
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
});
