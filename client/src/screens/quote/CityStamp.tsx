import { StyleSheet } from "react-native";
import { RemoteImage } from "../../components/RemoteImage";
import { Stamp } from "../../components/Stamp";
import { useCities } from "../../hooks/useCatalog";

export function CityStamp({ cityId = "" }: { cityId?: string }) {
  return (
    <Stamp width={48} height={58}>
      <RemoteImage path={useCities().getCity(cityId)?.imagePath} style={StyleSheet.absoluteFill} />
    </Stamp>
  );
}
