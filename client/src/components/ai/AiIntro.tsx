import Sparkles from "lucide-react-native/icons/sparkles";
import { Column, IconTile, IllustratedMessage } from "../../ui";

export function AiIntro(text: { title: string; message: string }) {
  return (
    <Column paddingX={16} paddingY={8}>
      <IllustratedMessage
        {...text}
        illustration={<IconTile icon={Sparkles} tone="ai" size={48} isRound />}
        titleVariant="title2"
      />
    </Column>
  );
}
