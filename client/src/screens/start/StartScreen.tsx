import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Signpost from "lucide-react-native/icons/signpost";
import { useTranslation } from "react-i18next";
import { OnTripCards } from "../../components/itinerary/OnTripCard";
import { useUser } from "../../hooks/useSession";
import {
  Button,
  Column,
  HEADER_HEIGHT,
  Icon,
  IconTile,
  Row,
  Screen,
  ScrollBody,
  Text,
  TouchableCard,
} from "../../ui";
import { DraftCard } from "./DraftCard";
import { EntryCard } from "./EntryCard";
import { TemplateCarousel } from "./TemplateCarousel";

export function StartScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen>
      <Row paddingX={16} justify="space-between" style={{ minHeight: HEADER_HEIGHT }}>
        <Text variant="wordmark" accessibilityLabel="Duru">
          duru
          <Text variant="wordmark" color="accent">
            .
          </Text>
        </Text>
        {!user && (
          <Button
            label={t("signIn.action")}
            variant="surface"
            size="small"
            onPress={() => navigation.navigate("SignIn")}
          />
        )}
      </Row>
      <ScrollBody>
        <OnTripCards />
        <Text variant="title1" role="heading">
          {t("plan.start.headline")}
        </Text>
        <DraftCard />
        <EntryCard />
        <TasteQuizCard />
        <TemplateCarousel />
      </ScrollBody>
    </Screen>
  );
}

function TasteQuizCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TouchableCard
      accessibilityLabel={t("plan.quiz.title")}
      onPress={() => navigation.navigate("TasteQuiz")}
    >
      <Row gap={12} paddingX={16} paddingY={12}>
        <IconTile icon={Signpost} />
        <Column flex gap={2}>
          <Text variant="headline">{t("plan.quiz.title")}</Text>
          <Text variant="bodySmall" color="muted">
            {t("plan.start.quizHint")}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Row>
    </TouchableCard>
  );
}
