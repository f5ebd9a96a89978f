import { useNavigation } from "@react-navigation/native";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useHasPack } from "../../hooks/usePacks";
import { useSignInGate } from "../../hooks/useSignInGate";
import type { Pack, Plan } from "../../state/session";
import { Banner, Button, Column, LinkButton, Row, Text, useBottomPadding } from "../../ui";
import { useBuyPack } from "./usePaywall";

type Props = { pack: Pack; plan: Plan; price: string | undefined };

export function PurchaseFooter({ pack, plan, price }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const runSignedIn = useSignInGate();
  const isOnline = useIsOnline();
  const isHeld = useHasPack(pack);
  const purchase = useBuyPack();
  const paddingBottom = useBottomPadding();
  const name = t(`packs.names.${pack}`);
  const buyLabel = price
    ? t(`packs.buy.${plan}`, { name, price })
    : t("packs.buy.unpriced", { name });

  return (
    <Column gap={10} paddingX={16} style={{ paddingTop: 8, paddingBottom }}>
      <OfflineBanner message={t("packs.offline")} />
      {isOnline && purchase.error && (
        <Banner icon={TriangleAlert} tone="danger" title={getErrorMessage(purchase.error)} />
      )}
      {isOnline && purchase.data === "pending" && (
        <Banner icon={Hourglass} tone="amber" title={t("packs.errors.purchase_pending")} />
      )}
      <Button
        label={isHeld ? t("packs.held") : buyLabel}
        isDisabled={isHeld || !price || !isOnline}
        isLoading={purchase.isPending}
        onPress={() =>
          runSignedIn(() => purchase.mutate({ pack, plan }), { message: t("packs.signInReason") })
        }
      />
      <Row gap={12} justify="center" wrap>
        <Text variant="caption" color="muted">
          {t("packs.billedByStore")}
        </Text>
        <LinkButton
          label={t("legal.terms.link")}
          color="muted"
          onPress={() => navigation.navigate("Legal", { document: "terms" })}
        />
        <LinkButton
          label={t("legal.privacy.link")}
          color="muted"
          onPress={() => navigation.navigate("Legal", { document: "privacy" })}
        />
      </Row>
    </Column>
  );
}
