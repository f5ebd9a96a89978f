import Binoculars from "lucide-react-native/icons/binoculars";
import Castle from "lucide-react-native/icons/castle";
import Coffee from "lucide-react-native/icons/coffee";
import Footprints from "lucide-react-native/icons/footprints";
import Lock from "lucide-react-native/icons/lock";
import Palette from "lucide-react-native/icons/palette";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sun from "lucide-react-native/icons/sun";
import Trees from "lucide-react-native/icons/trees";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import type { DraftPreferences } from "../../api/assistant";
import { AiIntro } from "../../components/ai/AiIntro";
import { OfflineBanner } from "../../components/OfflineBanner";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Trip } from "../../sync";
import {
  Button,
  Chip,
  Column,
  colors,
  Footer,
  IconTile,
  Row,
  ScrollBody,
  SectionHeader,
  SelectableCard,
  Text,
  tones,
} from "../../ui";

const PACES = [
  { pace: "relaxed", icon: Sun },
  { pace: "balanced", icon: Footprints },
  { pace: "packed", icon: Zap },
] as const;

const INTERESTS = [
  { interest: "art", icon: Palette },
  { interest: "history", icon: Castle },
  { interest: "nature", icon: Trees },
  { interest: "views", icon: Binoculars },
  { interest: "food", icon: Coffee },
  { interest: "shopping", icon: ShoppingBag },
] as const;

type Props = {
  trip: Trip;
  preferences: DraftPreferences;
  isUnlocked: boolean;
  onChange: (preferences: DraftPreferences) => void;
  onSubmit: () => void;
  /** Returns to the earlier draft. */
  onCancel?: () => void;
};

export function DraftOptions({ trip, preferences, isUnlocked, onChange, ...props }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const labels = usePriceLabels();
  const { interests } = preferences;

  function toggleInterest(interest: (typeof interests)[number]): void {
    const others = interests.filter((other) => other !== interest);
    const isRemoved = others.length < interests.length;
    onChange({ ...preferences, interests: isRemoved ? others : [...others, interest] });
  }

  return (
    <>
      <ScrollBody gap={8}>
        <OfflineBanner message={t("aiDraft.offline")} />
        <AiIntro title={t("aiDraft.intro.title")} message={t("aiDraft.intro.message")} />
        <SectionHeader title={t("aiDraft.paceTitle")} />
        <Row role="radiogroup" gap={8} align="stretch">
          {PACES.map(({ pace, icon }) => {
            const isSelected = pace === preferences.pace;
            const [name, detail] = [t(`aiDraft.paces.${pace}`), t(`aiDraft.paceDetails.${pace}`)];
            return (
              <SelectableCard
                key={pace}
                accessibilityLabel={`${name}, ${detail}`}
                isSelected={isSelected}
                onPress={() => onChange({ ...preferences, pace })}
                style={{ flex: 1, borderColor: isSelected ? tones.ai.foreground : colors.surface }}
              >
                <Column align="center" gap={4} paddingX={6} paddingY={12}>
                  <IconTile icon={icon} tone={isSelected ? "ai" : "neutral"} />
                  <Text variant="label">{name}</Text>
                  <Text variant="caption" color="muted" align="center">
                    {detail}
                  </Text>
                </Column>
              </SelectableCard>
            );
          })}
        </Row>
        <SectionHeader title={t("aiDraft.interestsTitle")} />
        <Row gap={8} wrap>
          {INTERESTS.map(({ interest, icon }) => (
            <Chip
              key={interest}
              label={t(`aiDraft.interests.${interest}`)}
              icon={icon}
              isSelected={interests.includes(interest)}
              onPress={() => toggleInterest(interest)}
            />
          ))}
        </Row>
        <Column paddingY={8}>
          <Text variant="caption" color="muted">
            {t("aiDraft.party", { party: labels.party(trip.party) })}
          </Text>
        </Column>
      </ScrollBody>
      <Footer>
        {props.onCancel && (
          <Button label={t("common.cancel")} variant="secondary" onPress={props.onCancel} />
        )}
        <Button
          flex
          label={t(isUnlocked ? "aiDraft.submit" : "aiDraft.unlock")}
          icon={isUnlocked ? Sparkles : Lock}
          isDisabled={!isOnline}
          onPress={props.onSubmit}
        />
      </Footer>
    </>
  );
}
