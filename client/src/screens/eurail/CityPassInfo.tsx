import { useQuery } from "@tanstack/react-query";
import Armchair from "lucide-react-native/icons/armchair";
import Gift from "lucide-react-native/icons/gift";
import Ticket from "lucide-react-native/icons/ticket";
import TrainFront from "lucide-react-native/icons/train-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type City, getCityDetailQuery } from "../../api/catalog";
import { QueryView } from "../../components/QueryView";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Chip, ListCard, ListRow, Row, SectionHeader, Sheet } from "../../ui";

export function CityPassInfo({ cityIds }: { cityIds: string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [openCity, setOpenCity] = useState<City>();
  const cities = useCities()
    .getCities([...new Set(cityIds)])
    .filter((city) => city.passInfo);
  if (cities.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("eurail.info.title")} />
      <Row wrap gap={8}>
        {cities.map((city) => (
          <Chip
            key={city.id}
            icon={TrainFront}
            label={format.name(city)}
            onPress={() => setOpenCity(city)}
          />
        ))}
      </Row>
      {openCity && <PassInfoSheet city={openCity} onClose={() => setOpenCity(undefined)} />}
    </>
  );
}

function PassInfoSheet({ city, onClose }: { city: City; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(getCityDetailQuery(city.id));
  return (
    <Sheet title={format.name(city)} background="page" onClose={onClose}>
      <QueryView query={query}>
        {({ passInfo }) =>
          passInfo && (
            <ListCard inset={48}>
              <ListRow
                icon={TrainFront}
                title={t("eurail.info.station")}
                subtitle={passInfo.mainStation}
              />
              <ListRow
                icon={Ticket}
                title={t("eurail.info.passes")}
                subtitle={passInfo.passes.map((kind) => t(`eurail.info.kinds.${kind}`)).join(", ")}
              />
              <ListRow
                icon={Armchair}
                title={t("eurail.lines.reservations")}
                subtitle={format.text(passInfo.reservations)}
              />
              {passInfo.benefits && (
                <ListRow
                  icon={Gift}
                  title={t("eurail.info.benefits")}
                  subtitle={format.text(passInfo.benefits)}
                />
              )}
            </ListCard>
          )
        }
      </QueryView>
    </Sheet>
  );
}
