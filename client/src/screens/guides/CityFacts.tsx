import Ticket from "lucide-react-native/icons/ticket";
import TramFront from "lucide-react-native/icons/tram-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { City } from "../../api/catalog";
import { PassInfoSheet } from "../../components/guide/PassInfoSheet";
import { Button, Row } from "../../ui";
import { GettingAroundSheet } from "./GettingAroundSheet";

/** The buttons that open a city's practical information. */
export function CityFacts({ city }: { city: City }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"transit" | "pass" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row gap={8} paddingX={16} paddingY={4}>
      <Button
        label={t("guides.transit.button")}
        icon={TramFront}
        variant="secondary"
        size="small"
        flex
        onPress={() => setOpenSheet("transit")}
      />
      {city.passInfo && (
        <Button
          label={t("guides.pass.button")}
          icon={Ticket}
          variant="secondary"
          size="small"
          flex
          onPress={() => setOpenSheet("pass")}
        />
      )}
      {openSheet === "transit" && <GettingAroundSheet city={city} onClose={closeSheet} />}
      {openSheet === "pass" && <PassInfoSheet cityId={city.id} onClose={closeSheet} />}
    </Row>
  );
}
