import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { StoreProduct } from "../../adapters/billing";
import type { Plan } from "../../state/session";
import {
  Column,
  colors,
  Row,
  radii,
  SelectionMark,
  Skeleton,
  SkeletonGroup,
  Tag,
  Text,
  Touchable,
} from "../../ui";

const PLANS = ["year", "month"] as const;
const OPTION_HEIGHT = 64;

export type PlanProducts = Record<Plan, StoreProduct | undefined>;

/** Rounded down, so that the tag never overstates. */
function getSavingPercent({ year, month }: PlanProducts): number {
  return year?.price && month?.price ? Math.floor(100 * (1 - year.price / (12 * month.price))) : 0;
}

type Props = { products: PlanProducts; selectedPlan: Plan; onSelect: (plan: Plan) => void };

export function PlanOptions({ products, selectedPlan, onSelect }: Props) {
  const { t } = useTranslation();
  const percent = getSavingPercent(products);
  return (
    <Column role="radiogroup" gap={8}>
      {PLANS.map((plan) => {
        const price = products[plan]?.displayPrice ?? t("packs.notOffered");
        const isSelected = plan === selectedPlan;
        const title = t(`packs.plans.${plan}`);
        const terms = t(`packs.planTerms.${plan}`);
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${title}, ${price}, ${terms}`}
            onPress={() => onSelect(plan)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <SelectionMark kind="radio" isOn={isSelected} />
            <Column flex gap={2}>
              <Row gap={6} wrap>
                <Text variant="headline">{title}</Text>
                {plan === "year" && percent > 0 && (
                  <Tag label={t("packs.saving", { percent })} tone="accent" background="solid" />
                )}
              </Row>
              <Text variant="caption" color="muted">
                {terms}
              </Text>
            </Column>
            <StorePrice price={price} />
          </Touchable>
        );
      })}
    </Column>
  );
}

/** Sets a leading currency sign smaller than the digits. */
function StorePrice({ price }: { price: string }) {
  const sign = price.match(/^\D*/)?.[0] ?? "";
  return (
    <Row gap={2} align="baseline">
      <Text variant="labelSmall">{sign}</Text>
      <Text variant="numeralSmall">{price.slice(sign.length)}</Text>
    </Row>
  );
}

export function PlanOptionsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={OPTION_HEIGHT} radius="card" />
      <Skeleton height={OPTION_HEIGHT} radius="card" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 15,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  selectedOption: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
