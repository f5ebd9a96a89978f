import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getDefaultParty } from "../../api/catalog";
import { TripView } from "../../components/trip/TripView";
import { TripFields } from "../../components/tripForm/TripFields";
import { useAction } from "../../hooks/useAction";
import { useFormExit } from "../../hooks/useFormExit";
import { type Trip, updateTrip } from "../../sync";
import {
  Banner,
  Button,
  Column,
  Footer,
  NavigationHeader,
  playSuccessHaptic,
  Screen,
  ScrollBody,
  showToast,
} from "../../ui";
import { createTripFormSchema, type TripFormValues } from "../../utils/tripFormSchema";
import { ChangePreviewSheet } from "./ChangePreviewSheet";
import { type ChangePreview, getMinDays, previewChange } from "./previewChange";

export function TripSettingsScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("trips.settings.title")}>
      {(trip) => <TripSettingsForm trip={trip} />}
    </TripView>
  );
}

function TripSettingsForm({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const [snapshot] = useState(trip);
  const { companions, party, startDate, days } = snapshot;
  const form = useForm<TripFormValues>({
    resolver: zodResolver(createTripFormSchema(startDate)),
    defaultValues: { companions, party, startDate, days },
  });
  const { isDirty } = form.formState;
  const minDays = getMinDays(snapshot);
  const isTooShort = form.watch("days") < minDays;

  const review = useAction(async (values: TripFormValues) =>
    previewChange(snapshot, {
      ...values,
      startDate: values.startDate ?? startDate,
      party: values.party ?? (await getDefaultParty(values.companions)),
    }),
  );
  const save = useAction(async ({ changes }: ChangePreview) => {
    await updateTrip(snapshot, changes);
    playSuccessHaptic();
    showToast({ message: t("trips.settings.saved") });
  });

  useFormExit({ isDirty, isSaved: save.isSuccess });

  return (
    <Screen>
      <NavigationHeader title={t("trips.settings.title")} subtitle={snapshot.title} />
      <ScrollBody gap={10}>
        <TripFields form={form} />
      </ScrollBody>
      <Footer>
        <Column flex gap={12}>
          {isTooShort && (
            <Banner
              icon={CalendarX}
              tone="danger"
              title={t("trips.settings.tooShortTitle", { count: minDays })}
              message={t("trips.settings.tooShortMessage")}
            />
          )}
          <Button
            label={t("trips.settings.review")}
            isDisabled={!isDirty || isTooShort}
            isLoading={review.isPending}
            onPress={form.handleSubmit((values) => review.mutate(values))}
          />
        </Column>
      </Footer>
      {review.data && !save.isSuccess && (
        <ChangePreviewSheet
          trip={snapshot}
          preview={review.data}
          isSaving={save.isPending}
          onSave={() => save.mutate(review.data)}
          onClose={review.reset}
        />
      )}
    </Screen>
  );
}
