import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Template } from "../../api/catalog";
import type { Leg } from "../../api/routes";
import { StartDateSheet } from "../../components/trip/StartDateSheet";
import { useFormat } from "../../hooks/useFormat";
import { useSaveNewTrip } from "../../hooks/useSaveNewTrip";
import { Button } from "../../ui";

type Props = { template: Template; days: number; legs: Leg[] | undefined };

export function UseTemplateButton({ template, days, legs }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { saveTrip, isSaving } = useSaveNewTrip();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [pickedDate, setPickedDate] = useState<string>();

  function saveTemplate(startDate: string): void {
    const { title, companions, stops } = template;
    setPickedDate(startDate);
    setIsPickingDate(false);
    saveTrip({ title: format.text(title), companions, stops, legs, startDate, days });
  }

  return (
    <>
      <Button
        label={t("trips.useTemplate")}
        isLoading={isSaving}
        onPress={() => setIsPickingDate(true)}
        flex
      />
      {isPickingDate && (
        <StartDateSheet
          days={days}
          initialDate={pickedDate}
          submitLabel={t("trips.save")}
          onSubmit={saveTemplate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
