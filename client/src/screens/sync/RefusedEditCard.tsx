import { setStringAsync } from "expo-clipboard";
import { useAtomValue } from "jotai";
import Copy from "lucide-react-native/icons/copy";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../api/errors";
import { useAction } from "../../hooks/useAction";
import { useCities } from "../../hooks/useCatalog";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormat } from "../../hooks/useFormat";
import { discardEdit, type Edit, getEditKind, isEditOfKind, tripsByIdAtom } from "../../sync";
import {
  Button,
  Card,
  Column,
  colors,
  confirmAction,
  IconButton,
  IconTile,
  Row,
  radii,
  showToast,
  Text,
} from "../../ui";
import { getEndDate } from "../../utils/tripProgress";
import { RedoButton } from "./RedoButton";

export function RefusedEditCard({ edit }: { edit: Edit }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const trip = useAtomValue(tripsByIdAtom)[edit.tripId];
  const text = useEditText(edit);
  const discard = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("sync.discardTitle"),
      message: t("sync.discardMessage"),
      confirmLabel: t("sync.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await discardEdit(edit.id);
  });

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast({ message: t("sync.copied") });
  }

  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconTile icon={TriangleAlert} tone="danger" />
        <Column flex gap={2}>
          <Text variant="label" numberOfLines={2}>
            {[t(`sync.edits.${edit.kind}`), trip?.title].filter(Boolean).join(" · ")}
          </Text>
          <Text variant="caption" color="danger">
            {getErrorMessage(new ApiError(null, { code: edit.refusalCode ?? "", message: "" }))}
          </Text>
        </Column>
      </Row>
      {text ? (
        <Row
          gap={8}
          padding={12}
          align="flex-start"
          style={{ borderRadius: radii.control, backgroundColor: colors.fill }}
        >
          <Text selectable flex>
            {text}
          </Text>
          <IconButton
            icon={Copy}
            size={32}
            accessibilityLabel={t("sync.copyText")}
            onPress={copyText}
          />
        </Row>
      ) : null}
      <Row gap={8}>
        <Button
          label={t("sync.discard")}
          variant="secondary"
          size="medium"
          onPress={discard.mutate}
          flex
        />
        <RedoButton edit={edit} trip={trip} />
      </Row>
    </Card>
  );
}

/** What the user entered: the edit's own text, and for a trip, its dates and route. */
function useEditText(edit: Edit): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const text = getEditKind(edit.kind).getText(edit.payload);
  if (!isEditOfKind(edit, "createTrip") && !isEditOfKind(edit, "updateTrip")) return text;
  const { content } = edit.payload;
  const stops = content.stops.map(({ cityId, nights }) =>
    t("trips.nightsBar.stop", { city: getCityName(cityId), nights }),
  );
  const dates = format.dateRange(content.startDate, getEndDate(content), { hasYear: true });
  return [text, dates, stops.join(" → ")].join("\n");
}
