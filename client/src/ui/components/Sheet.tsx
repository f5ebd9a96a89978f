import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { createContext, type ReactNode, type Ref, useContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../tokens/colors";
import { radii, SCREEN_MARGIN, shadows } from "../tokens/layout";
import { IconButton } from "./IconButton";
import { useBottomPadding } from "./Screen";
import { Row } from "./Stack";
import { Text } from "./Text";

export const IsInSheetContext = createContext(false);

type SheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  background?: "page" | "surface";
  /** A fixed, full height, for content whose length changes, such as search results. */
  isTall?: boolean;
};

/** A modal sheet. It is open while it is mounted: render it conditionally. */
export function Sheet({ title, onClose, children, background = "surface", isTall }: SheetProps) {
  const { t } = useTranslation();
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  // The content renders in a portal outside the screen, so it needs the screen's navigation again.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    isMounted.current = true;
    // A keyboard that an input outside the sheet opened would cover it.
    Keyboard.dismiss();
    modal.current?.present();
    const backListener = BackHandler.addEventListener("hardwareBackPress", () => {
      modal.current?.dismiss();
      return true;
    });
    return () => {
      isMounted.current = false;
      backListener.remove();
    };
  }, []);

  // The portal is above every screen, so the sheet would cover one that a link or a 401 opens.
  useEffect(() => navigation?.addListener("blur", () => modal.current?.dismiss()), [navigation]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors[background] }]}
      enableBlurKeyboardOnGesture
      enableDynamicSizing={!isTall}
      handleIndicatorStyle={styles.handle}
      keyboardBlurBehavior="restore"
      // Unmounting also dismisses; by then the parent may be showing another sheet.
      onDismiss={() => isMounted.current && onClose()}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      stackBehavior="push"
      topInset={top + 8}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Row gap={12}>
          <Text variant="title3" role="heading" numberOfLines={2} flex>
            {title}
          </Text>
          <IconButton
            icon={X}
            size={32}
            variant={background === "page" ? "surface" : "fill"}
            accessibilityLabel={t("common.close")}
            onPress={() => modal.current?.dismiss()}
          />
        </Row>
        <NavigationContext value={navigation}>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const TALL_SNAP_POINTS = ["100%"];

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export type MapSheetHandle = BottomSheet;

type MapSheetProps = {
  /** Heights, ascending. */
  snapPoints: (number | string)[];
  initialIndex?: number;
  /** If false, only the handle moves the sheet, and its child can be any view. */
  enableContentPanningGesture?: boolean;
  onChange?: (index: number) => void;
  background?: "page" | "surface";
  children: ReactNode;
  ref?: Ref<MapSheetHandle>;
};

/** A sheet that stays open over a map. Its child is one of gorhom's scrollables. */
export function MapSheet({ background = "surface", initialIndex = 0, ...props }: MapSheetProps) {
  const { top } = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      animateOnMount={false}
      backgroundStyle={[styles.background, { backgroundColor: colors[background] }]}
      enableDynamicSizing={false}
      handleIndicatorStyle={styles.handle}
      index={initialIndex}
      topInset={top}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    ...shadows.sheet,
  },
  handle: { width: 44, height: 4, backgroundColor: colors.outline },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});
