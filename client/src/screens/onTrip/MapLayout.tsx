import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapViewProps } from "../../adapters/map";
import { FloatingHeader, HEADER_HEIGHT, MapSheet, SCREEN_MARGIN, Screen } from "../../ui";

const COLLAPSED_SHEET_HEIGHT = 120;
const MAP_SHARE_OF_SCREEN = 0.4;

export type MapFrame = {
  insets: MapViewProps["insets"];
  /** `insets` with the same centre, plus the tab bar: `useFittedCamera` measures the window. */
  windowInsets: MapViewProps["insets"];
};

type Props = { renderMap: (frame: MapFrame) => ReactNode; header: ReactNode; children: ReactNode };

/** A map under a sheet of cards. */
export function MapLayout({ renderMap, header, children }: Props) {
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const windowHeight = useWindowDimensions().height;
  const [bodyHeight, setBodyHeight] = useState(windowHeight);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const sheetHeight = bodyHeight - windowHeight * MAP_SHARE_OF_SCREEN;
  const bottom = isMapExpanded ? COLLAPSED_SHEET_HEIGHT : sheetHeight;
  const halfTabBarHeight = (windowHeight - bodyHeight) / 2;
  return (
    <Screen isFullBleed>
      <View
        style={styles.body}
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      >
        {renderMap({
          insets: { top, bottom },
          windowInsets: { top: top + halfTabBarHeight, bottom: bottom + halfTabBarHeight },
        })}
        <FloatingHeader>{header}</FloatingHeader>
        <MapSheet
          background="page"
          snapPoints={[COLLAPSED_SHEET_HEIGHT, sheetHeight, bodyHeight - top]}
          initialIndex={1}
          onChange={(index) => setIsMapExpanded(index === 0)}
        >
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            {children}
          </BottomSheetScrollView>
        </MapSheet>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: "hidden" },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
