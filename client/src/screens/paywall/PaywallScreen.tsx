import type { StaticScreenProps } from "@react-navigation/native";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { PRODUCT_IDS } from "../../adapters/billing";
import { PostcardScreen, PosterFan, useIsShortScreen } from "../../components/PostcardScreen";
import { useUser } from "../../hooks/useSession";
import { useSignInGate } from "../../hooks/useSignInGate";
import type { PaywallParams } from "../../navigation/prompts";
import { findRenewingEntitlement } from "../../state/packs";
import type { Pack, Plan } from "../../state/session";
import {
  Banner,
  Button,
  Divider,
  IllustratedMessage,
  SCREEN_MARGIN,
  SegmentedControl,
} from "../../ui";
import { BenefitList } from "./BenefitList";
import { PlanOptions, PlanOptionsSkeleton } from "./PlanOptions";
import { PurchaseFooter } from "./PurchaseFooter";
import { useCloseOnUnlock, useProducts, useRestore } from "./usePaywall";

export function PaywallScreen({ route }: StaticScreenProps<PaywallParams>) {
  const { pack: requiredPack, feature } = route.params;
  const { t } = useTranslation();
  const runSignedIn = useSignInGate();
  const [pack, setPack] = useState<Pack>(requiredPack);
  const [plan, setPlan] = useState<Plan>("year");
  const products = useProducts();
  const restore = useRestore();
  // A monthly plan replaces another one in the store; a pass does not.
  const keepsRenewing = findRenewingEntitlement(useUser()) && plan === "year";
  // On a short screen the plans come first, so that both show without scrolling.
  const isShortScreen = useIsShortScreen();
  const [hasShownNotice, setHasShownNotice] = useState(false);
  useCloseOnUnlock(requiredPack);
  // The Self Pack lacks an AI feature, so the heading keeps naming the pack that has it.
  const headingPack = feature && requiredPack === "aiSelf" ? requiredPack : pack;

  const planProducts = {
    year: products.data?.find(({ id }) => id === PRODUCT_IDS[pack].year),
    month: products.data?.find(({ id }) => id === PRODUCT_IDS[pack].month),
  };
  const restoreButton = (
    <Button
      label={t("packs.restore")}
      variant="surface"
      size="small"
      isLoading={restore.isPending}
      onPress={() => runSignedIn(() => restore.mutate())}
    />
  );

  return (
    <PostcardScreen action={restoreButton} isHeaderFloating>
      <ScrollView contentContainerStyle={styles.content}>
        <IllustratedMessage
          illustration={
            <PosterFan cityIds={["prague", "santorini", "venice"]} isCompact={hasShownNotice} />
          }
          title={t(`packs.headlines.${feature ?? headingPack}`)}
          message={t("packs.includedIn", { name: t(`packs.names.${headingPack}`) })}
        />
        <SegmentedControl<Pack>
          value={pack}
          onChange={setPack}
          options={[
            { value: "self", label: t("packs.names.self") },
            { value: "aiSelf", label: t("packs.names.aiSelf"), icon: Sparkles, color: "ai" },
          ]}
        />
        {!isShortScreen && <BenefitList pack={pack} />}
        {products.data && (
          <PlanOptions products={planProducts} selectedPlan={plan} onSelect={setPlan} />
        )}
        {!products.data && products.isFetching && <PlanOptionsSkeleton />}
        {!products.data && !products.isFetching && (
          <Banner
            icon={Store}
            tone="amber"
            title={t("packs.errors.store_unavailable")}
            trailing={
              <Button
                label={t("common.retry")}
                variant="surface"
                size="small"
                onPress={products.refetch}
              />
            }
          />
        )}
        {keepsRenewing && (
          <Banner icon={RefreshCw} tone="amber" title={t("packs.monthlyKeepsRenewing")} />
        )}
        {isShortScreen && <BenefitList pack={pack} />}
      </ScrollView>
      {isShortScreen && <Divider />}
      <PurchaseFooter
        pack={pack}
        plan={plan}
        price={planProducts[plan]?.displayPrice}
        onNoticeLayout={() => setHasShownNotice(true)}
      />
    </PostcardScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 14, paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN },
});
