import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RemoteImage } from "../../components/RemoteImage";
import { useCities } from "../../hooks/useCatalog";
import { createFormatters } from "../../i18n/formatters";
import type { Language } from "../../i18n/resources";
import type { Trip } from "../../sync";
import { Column, colors, shadows, Text } from "../../ui";
import { getEndDate } from "../../utils/tripProgress";

const WIDTH = 164;

/** A miniature of the PDF's cover, in the PDF's language. */
export function BookCover({ trip, language }: { trip: Trip; language: Language }) {
  const { t } = useTranslation(undefined, { lng: language });
  const { getCity } = useCities();
  const format = createFormatters(t, language);
  const [firstStop] = trip.stops;
  return (
    <View aria-hidden style={styles.book}>
      <RemoteImage path={firstStop && getCity(firstStop.cityId)?.imagePath} style={styles.poster} />
      <Column gap={2} padding={12}>
        <Text variant="microStrong" color="accent" numberOfLines={1}>
          {t("guidebook.coverLabel")}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {trip.title}
        </Text>
        <Text variant="micro" color="muted" numberOfLines={1}>
          {format.dateRange(trip.startDate, getEndDate(trip), { hasYear: true })}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  book: {
    alignSelf: "center",
    width: WIDTH,
    borderRadius: 4,
    backgroundColor: colors.paper,
    ...shadows.postcard,
  },
  poster: { height: WIDTH, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
