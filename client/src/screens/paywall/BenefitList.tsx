import BellRing from "lucide-react-native/icons/bell-ring";
import FileDown from "lucide-react-native/icons/file-down";
import Lock from "lucide-react-native/icons/lock";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Sparkles from "lucide-react-native/icons/sparkles";
import TrainFront from "lucide-react-native/icons/train-front";
import { useTranslation } from "react-i18next";
import type { Pack } from "../../state/session";
import { Column, IconTile, Row, Tag, Text } from "../../ui";

const BENEFITS = [
  { name: "eurail", icon: TrainFront, tone: "green" },
  { name: "quotes", icon: ReceiptText, tone: "accent" },
  { name: "alerts", icon: BellRing, tone: "amber" },
  { name: "guidebook", icon: FileDown, tone: "rose" },
  { name: "ai", icon: Sparkles, tone: "ai" },
] as const;

export function BenefitList({ pack }: { pack: Pack }) {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      {BENEFITS.map(({ name, icon, tone }) => {
        const isLocked = name === "ai" && pack === "self";
        return (
          <Row key={name} gap={12}>
            <IconTile icon={icon} tone={tone} size={32} />
            <Text variant={isLocked ? "body" : "label"} color={isLocked ? "muted" : "text"} flex>
              {t(`packs.benefits.${name}`)}
            </Text>
            {isLocked && <Tag label={t("packs.names.aiSelf")} icon={Lock} tone="ai" />}
          </Row>
        );
      })}
    </Column>
  );
}
