import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TripFields } from "../../components/tripForm/TripFields";
import { draftAtom, updateDraftAtom } from "../../state/draft";
import { Button, Footer, NavigationHeader, Screen, ScrollBody, showToast } from "../../ui";
import { getNextDateInMonth } from "../../utils/dates";
import { createTripFormSchema, type TripFormValues } from "../../utils/tripFormSchema";
import { FlightCitiesField } from "./FlightCitiesField";

export function TripSetupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companions, party, startDate, days, preferredMonth } = useAtomValue(draftAtom);
  const updateDraft = useSetAtom(updateDraftAtom);
  const form = useForm<TripFormValues>({
    resolver: zodResolver(createTripFormSchema()),
    values: { companions, party, startDate, days },
  });

  // Each change goes to the draft at once, so that it survives going back or a restart.
  useEffect(() => {
    const subscription = form.watch(
      (_, { name }) => name && updateDraft({ [name]: form.getValues(name) }),
    );
    return () => subscription.unsubscribe();
  }, [form, updateDraft]);

  const showRoute = form.handleSubmit(
    () => navigation.navigate("RouteResult"),
    () => showToast({ message: t("tripForm.startDateError") }),
  );

  return (
    <Screen>
      <NavigationHeader title={t("plan.setup.title")} subtitle={t("plan.step", { step: 2 })} />
      <ScrollBody gap={10}>
        <TripFields
          form={form}
          initialDate={preferredMonth ? getNextDateInMonth(preferredMonth) : undefined}
        />
        <FlightCitiesField />
      </ScrollBody>
      <Footer>
        <Button label={t("plan.setup.submit")} onPress={showRoute} flex />
      </Footer>
    </Screen>
  );
}
