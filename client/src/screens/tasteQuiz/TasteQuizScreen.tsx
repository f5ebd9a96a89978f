import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CompanionsPicker } from "../../components/tripForm/CompanionsPicker";
import { DaysField } from "../../components/tripForm/DaysField";
import { useFormat } from "../../hooks/useFormat";
import { EMPTY_DRAFT } from "../../state/draft";
import {
  Button,
  Chip,
  ChipRow,
  Footer,
  NavigationHeader,
  SCREEN_MARGIN,
  Screen,
  ScrollBody,
  SectionHeader,
} from "../../ui";
import { addCalendarMonths, getToday } from "../../utils/dates";
import { type Taste, TastePicker } from "./TastePicker";
import { useSuggestion } from "./useSuggestion";

/** The twelve months from this one on. */
function listUpcomingMonths(): number[] {
  return Array.from({ length: 12 }, (_, index) =>
    Number(addCalendarMonths(getToday(), index).slice(5, 7)),
  );
}

export function TasteQuizScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const months = listUpcomingMonths();
  const [tastes, setTastes] = useState<Taste[]>([]);
  const [month, setMonth] = useState(months[2] ?? 1);
  const [companions, setCompanions] = useState(EMPTY_DRAFT.companions);
  const [days, setDays] = useState(EMPTY_DRAFT.days);
  const suggestion = useSuggestion();

  return (
    <Screen>
      <NavigationHeader title={t("plan.quiz.title")} subtitle={t("plan.quiz.subtitle")} />
      <ScrollBody gap={10}>
        <SectionHeader title={t("plan.quiz.tastesTitle")} subtitle={t("plan.quiz.tastesHint")} />
        <TastePicker value={tastes} onChange={setTastes} />
        <SectionHeader title={t("plan.quiz.monthTitle")} />
        <View style={styles.months}>
          <ChipRow>
            {months.map((option) => (
              <Chip
                key={option}
                label={format.month(option)}
                isSelected={option === month}
                onPress={() => setMonth(option)}
              />
            ))}
          </ChipRow>
        </View>
        <SectionHeader title={t("tripForm.who")} />
        <CompanionsPicker value={companions} onChange={setCompanions} />
        <DaysField value={days} onChange={setDays} />
      </ScrollBody>
      <Footer>
        <Button
          label={t("plan.quiz.submit")}
          isLoading={suggestion.isPending}
          onPress={() => suggestion.mutate({ tastes, month, companions, days })}
          flex
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  months: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
});
