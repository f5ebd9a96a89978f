import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { segmentAppearances } from "../../components/booking/SegmentIcon";
import { TripView } from "../../components/trip/TripView";
import { useAction } from "../../hooks/useAction";
import { useCities } from "../../hooks/useCatalog";
import { useFormExit } from "../../hooks/useFormExit";
import { useSegmentText } from "../../hooks/useSegmentText";
import { useTripToday } from "../../hooks/useToday";
import { createSegment, type SegmentContent, type Trip, updateSegment } from "../../sync";
import { SEGMENT_TYPES } from "../../sync/segment";
import {
  Button,
  Card,
  Chip,
  Column,
  FieldError,
  Footer,
  NavigationHeader,
  playSuccessHaptic,
  Row,
  Screen,
  ScrollBody,
  SegmentedControl,
} from "../../ui";
import { DEPARTURE_TIME_ZONE } from "../../utils/dates";
import { isActivity } from "../../utils/segments";
import { CityFields } from "./CityFields";
import { DetailFields } from "./DetailFields";
import { findDateInCity, getDefaultDay } from "./defaultDay";
import { FormTextField } from "./fields";
import { ScheduleFields } from "./ScheduleFields";
import {
  createBookingSchema,
  getFormValues,
  getSegmentContent,
  type ParsedBookingForm,
} from "./schema";

/** Without `segmentId`, the form adds a booking. `initial` presets fields. */
type Params = { tripId: string; segmentId?: string; initial?: Partial<SegmentContent> };

export function BookingFormScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("bookings.detailTitle")}>
      {(trip) => <BookingForm trip={trip} {...route.params} />}
    </TripView>
  );
}

function BookingForm({ trip, segmentId, initial }: Params & { trip: Trip }) {
  const { t } = useTranslation();
  const { getCity } = useCities();
  const { getTitle } = useSegmentText();
  const [snapshot] = useState(trip.segments.find(({ id }) => id === segmentId));
  const today = useTripToday(trip);
  const blank = { type: "ticket", ...getDefaultDay(trip, today) } as const;
  const hasPickedDate = useRef(false);
  const getTimeZone = (cityId: string) => getCity(cityId)?.timezone ?? DEPARTURE_TIME_ZONE;
  const form = useForm({
    resolver: zodResolver(createBookingSchema(t, getTimeZone)),
    defaultValues: getFormValues({ ...(snapshot ?? blank), ...initial }),
  });
  const { isDirty, errors } = form.formState;
  const [type, status] = form.watch(["type", "status"]);
  const isDerived = snapshot?.isDerived === true;

  const save = useAction((values: ParsedBookingForm) => {
    const content = { ...initial, ...getSegmentContent(values, getTitle(values)) };
    if (!snapshot) return createSegment(trip.id, { ...content, id: randomUUID() });
    const isSkipped = snapshot.isSkipped && values.status === "todo";
    return updateSegment(trip.id, snapshot, { ...content, isSkipped });
  });
  const submitForm = form.handleSubmit((values) =>
    save.mutate(values, { onSuccess: playSuccessHaptic }),
  );
  useFormExit({ isDirty, isSaved: save.isSuccess });

  /** A new booking's dates follow its city until the traveller picks one. */
  function followCity(cityId: string): void {
    const date = findDateInCity(trip, cityId, form.getValues("startDate"));
    if (snapshot || hasPickedDate.current || !date) return;
    form.setValue("startDate", date);
    form.setValue("endDate", date);
  }

  return (
    <Screen>
      <NavigationHeader
        title={t(snapshot ? "bookings.edit" : "bookings.add")}
        subtitle={snapshot ? getTitle(snapshot) : trip.title}
      />
      <FormProvider {...form}>
        <ScrollBody>
          {!isDerived && (
            <Row wrap gap={8}>
              {SEGMENT_TYPES.map((option) => (
                <Chip
                  key={option}
                  label={t(`bookings.types.${option}`)}
                  icon={segmentAppearances[option].icon}
                  isSelected={option === type}
                  onPress={() => form.setValue("type", option, { shouldDirty: true })}
                />
              ))}
            </Row>
          )}
          <Card gap={12}>
            <SegmentedControl
              options={[
                { value: "todo" as const, label: t("bookings.toBook") },
                { value: "booked" as const, label: t("bookings.booked") },
              ]}
              value={status}
              onChange={(value) => form.setValue("status", value, { shouldDirty: true })}
            />
            <FormTextField
              name="title"
              label={t(
                isActivity({ type }) ? "bookings.fields.title" : "bookings.fields.titleOptional",
              )}
            />
            {(!isDerived || (type === "flight" && status === "booked")) && (
              <CityFields trip={trip} onSelectOrigin={followCity} />
            )}
            <ScheduleFields
              followsRoute={isDerived && status === "todo"}
              onPickDate={() => {
                hasPickedDate.current = true;
              }}
            />
          </Card>
          <DetailFields />
        </ScrollBody>
      </FormProvider>
      <Footer>
        <Column flex gap={8}>
          {Object.keys(errors).length > 0 && <FieldError message={t("bookings.invalid.summary")} />}
          <Button
            label={t("common.save")}
            isLoading={save.isPending || save.isSuccess}
            onPress={submitForm}
          />
        </Column>
      </Footer>
    </Screen>
  );
}
