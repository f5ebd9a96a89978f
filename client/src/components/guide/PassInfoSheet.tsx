import Armchair from "lucide-react-native/icons/armchair";
import Check from "lucide-react-native/icons/check";
import Gift from "lucide-react-native/icons/gift";
import TrainFront from "lucide-react-native/icons/train-front";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useCityDetail } from "../../hooks/useGuide";
import { Card, ListCard, Row, Sheet, Tag, Text } from "../../ui";
import { QueryView } from "../QueryView";
import { GuideFact } from "./GuideFact";

/** Which rail passes serve a city. It is open while it is mounted. */
export function PassInfoSheet({ cityId, onClose }: { cityId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const city = useCities().getCityName(cityId);
  const query = useCityDetail(cityId);
  return (
    <Sheet title={t("guides.pass.title", { city })} background="page" onClose={onClose}>
      <QueryView query={query}>
        {({ passInfo }) =>
          passInfo ? (
            <PassFacts passInfo={passInfo} />
          ) : (
            <Text color="muted">{t("guides.pass.none")}</Text>
          )
        }
      </QueryView>
    </Sheet>
  );
}

function PassFacts({ passInfo }: { passInfo: Schemas["PassInfo"] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Card gap={8}>
        <Text variant="label">{t("guides.pass.valid")}</Text>
        <Row gap={6} wrap>
          {passInfo.passes.map((kind) => (
            <Tag
              key={kind}
              label={t(`guides.pass.kinds.${kind}`)}
              tone="green"
              icon={Check}
              isPill
            />
          ))}
        </Row>
      </Card>
      <ListCard inset={68}>
        <GuideFact icon={TrainFront} label={t("guides.mainStation")} text={passInfo.mainStation} />
        <GuideFact
          icon={Armchair}
          tone="amber"
          label={t("guides.pass.reservations")}
          text={format.text(passInfo.reservations)}
        />
        {passInfo.benefits && (
          <GuideFact
            icon={Gift}
            tone="rose"
            label={t("guides.pass.benefits")}
            text={format.text(passInfo.benefits)}
          />
        )}
      </ListCard>
      <Text variant="caption" color="muted">
        {t("guides.pass.disclaimer")}
      </Text>
    </>
  );
}
