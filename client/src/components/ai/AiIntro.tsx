import Sparkles from "lucide-react-native/icons/sparkles";
import { Column, IconTile, Text } from "../../ui";

export function AiIntro({ title, message }: { title: string; message: string }) {
  return (
    <Column align="center" gap={8} paddingX={16} paddingY={12}>
      <IconTile icon={Sparkles} tone="ai" size={48} isRound />
      <Text variant="title2" role="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}
