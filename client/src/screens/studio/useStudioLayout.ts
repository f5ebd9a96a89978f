import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapViewProps } from "../../adapters/map";
import { HEADER_HEIGHT, useBottomPadding } from "../../ui";
import { POPULARITY_ROW_HEIGHT } from "./PopularityRow";
import { POPULARITY_HEADING_HEIGHT } from "./PopularitySheet";

/** The snap indexes of the route sheet. */
export const SNAP_INDEX = { map: 0, split: 1, list: 2 } as const;

const MAP_SHARE_OF_SCREEN = 0.345;
const SHEET_HANDLE_HEIGHT = 24;
const TOTALS_HEIGHT = 100;
/** A lower screen has no room for suggestions under the list. */
const MIN_HEIGHT_FOR_SUGGESTIONS = 740;

type StudioLayout = {
  height: number;
  snapPoints: number[];
  snapIndex: number;
  setSnapIndex: (index: number) => void;
  mapInsets: MapViewProps["insets"];
  /** The visible part of the route sheet's content. */
  routeContentHeight: number;
  popularityHeight: number;
  /** Above the route sheet, or above the popularity sheet while the list covers the map. */
  warningBottom: number;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** Divides the screen between the map, the route sheet and the popularity sheet. */
export function useStudioLayout(): StudioLayout {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomPadding();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEX.split);

  const hasSuggestions = snapIndex === SNAP_INDEX.split && height >= MIN_HEIGHT_FOR_SUGGESTIONS;
  const headingHeight = SHEET_HANDLE_HEIGHT + POPULARITY_HEADING_HEIGHT;
  const popularityHeight =
    headingHeight + (hasSuggestions ? 2 * POPULARITY_ROW_HEIGHT : 0) + bottom;
  const splitHeight = Math.round(height * (1 - MAP_SHARE_OF_SCREEN));
  const snapPoints = [
    SHEET_HANDLE_HEIGHT + TOTALS_HEIGHT + headingHeight + bottom,
    splitHeight,
    height - top - HEADER_HEIGHT - 4,
  ];
  const sheetHeight = snapPoints[snapIndex] ?? splitHeight;

  return {
    height,
    snapPoints,
    snapIndex,
    setSnapIndex,
    mapInsets: { top: top + HEADER_HEIGHT - 6, bottom: Math.min(sheetHeight, splitHeight) },
    routeContentHeight: sheetHeight - SHEET_HANDLE_HEIGHT - popularityHeight,
    popularityHeight,
    warningBottom: snapIndex === SNAP_INDEX.list ? popularityHeight : sheetHeight,
    onLayout: (event) => setHeight(event.nativeEvent.layout.height),
  };
}
