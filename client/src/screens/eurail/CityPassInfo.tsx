import TrainFront from "lucide-react-native/icons/train-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PassInfoSheet } from "../../components/guide/PassInfoSheet";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Chip, Row, SectionHeader } from "../../ui";

export function CityPassInfo({ cityIds }: { cityIds: string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [openCityId, setOpenCityId] = useState<string>();
  const cities = useCities()
    .getCities([...new Set(cityIds)])
    .filter((city) => city.passInfo);
  if (cities.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("eurail.cityInfo")} />
      <Row wrap gap={8}>
        {cities.map((city) => (
          <Chip
            key={city.id}
            icon={TrainFront}
            label={format.name(city)}
            onPress={() => setOpenCityId(city.id)}
          />
        ))}
      </Row>
      {openCityId && <PassInfoSheet cityId={openCityId} onClose={() => setOpenCityId(undefined)} />}
    </>
  );
}
