import { useNavigation } from "@react-navigation/native";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useHasPack } from "../../hooks/usePacks";
import { useSignInGate } from "../../hooks/useSignInGate";
import type { Pack, Plan } from "../../state/session";
import { Banner, Button, Column, LinkButton, Row, Text, useBottomPadding } from "../../ui";
import { useBuyPack } from "./usePaywall";

type Props = {
  pack: Pack;
  plan: Plan;
  price: string | undefined;
  /** A notice takes room from the plans above, so the posters shrink. */
  onNoticeLayout: () => void;
};

export function PurchaseFooter({ pack, plan, price, onNoticeLayout }: Props) {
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
  const notice = match({ isOnline, error: purchase.error, outcome: purchase.data })
    .with({ isOnline: false }, () => <OfflineBanner message={t("packs.offline")} />)
    .with({ error: P.nonNullable }, ({ error }) => (
      <Banner icon={TriangleAlert} tone="danger" title={getErrorMessage(error)} />
    ))
    .with({ outcome: "pending" }, () => (
      <Banner icon={Hourglass} tone="amber" title={t("packs.errors.purchase_pending")} />
    ))
    .otherwise(() => null);

  return (
    <Column gap={10} paddingX={16} style={{ paddingTop: 8, paddingBottom }}>
      {notice && <Column onLayout={onNoticeLayout}>{notice}</Column>}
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
