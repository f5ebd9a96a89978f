import { StyleSheet, View } from "react-native";
import type { PublicTripCard } from "../../api/explore";
import { MiniPostcard } from "../../components/MiniPostcard";
import { RemoteImage } from "../../components/RemoteImage";
import { useCities } from "../../hooks/useCatalog";
import { radii } from "../../ui";

const WIDTH = 326;
const HEIGHT = 152;
const POSTCARD_WIDTH = 78;

/** The map of a route, beside postcards of its first and last city. */
export function RouteArt({ stops }: Pick<PublicTripCard, "stops">) {
  const cityIds = stops.map((stop) => stop.cityId);
  const [first, ...others] = useCities().getCities([...new Set(cityIds)]);
  const last = others.at(-1);
  return (
    <View style={styles.frame}>
      <RemoteImage
        path={`/maps/route.svg?cityIds=${cityIds.join(",")}&width=${WIDTH}&height=${HEIGHT}&leftInset=0.5`}
        style={StyleSheet.absoluteFill}
      />
      <MiniPostcard
        imagePath={first?.imagePath}
        width={POSTCARD_WIDTH}
        rotation={-8}
        style={styles.firstPostcard}
      />
      {last && (
        <MiniPostcard
          imagePath={last.imagePath}
          width={POSTCARD_WIDTH}
          rotation={6}
          style={styles.lastPostcard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT, borderRadius: radii.control, overflow: "hidden" },
  firstPostcard: { position: "absolute", left: "4%", top: "9%" },
  lastPostcard: { position: "absolute", left: "19%", bottom: "9%" },
});
