import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import Search from "lucide-react-native/icons/search";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  BackButton,
  colors,
  FloatingHeader,
  getHitSlop,
  IconButton,
  Row,
  radii,
  shadows,
  Text,
  Touchable,
  tones,
} from "../../ui";

const BUTTON_HEIGHT = 40;

type Props = {
  canSave: boolean;
  canUndo: boolean;
  isListExpanded: boolean;
  onSave: () => void;
  onUndo: () => void;
  onSearch: () => void;
  onToggleList: () => void;
};

export function StudioHeader({ canSave, canUndo, isListExpanded, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <FloatingHeader>
      <BackButton variant="floating" />
      <Row gap={8}>
        <IconButton
          icon={Search}
          variant="floating"
          accessibilityLabel={t("common.searchCity")}
          onPress={props.onSearch}
        />
        <IconButton
          icon={isListExpanded ? MapIcon : List}
          variant="floating"
          accessibilityLabel={t(isListExpanded ? "studio.collapseList" : "studio.expandList")}
          onPress={props.onToggleList}
        />
        <IconButton
          icon={Undo2}
          variant="floating"
          accessibilityLabel={t("common.undo")}
          isDisabled={!canUndo}
          onPress={props.onUndo}
        />
        <Touchable
          accessibilityLabel={t("common.save")}
          disabled={!canSave}
          hitSlop={getHitSlop(BUTTON_HEIGHT)}
          onPress={() => props.onSave()}
          style={[styles.save, { backgroundColor: canSave ? colors.primary : tones.disabled.tint }]}
        >
          <Text variant="label" color={canSave ? "onDark" : "disabled"}>
            {t("common.save")}
          </Text>
        </Touchable>
      </Row>
    </FloatingHeader>
  );
}

const styles = StyleSheet.create({
  save: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 20,
    borderRadius: radii.full,
    ...shadows.floating,
  },
});
