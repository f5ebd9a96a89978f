import { useNavigation } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { Banner, Button } from "../ui";

export function SignInBanner({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon={UserRound}
      tone="accent"
      title={title}
      message={message}
      trailing={
        <Button
          label={t("trips.signIn")}
          size="small"
          onPress={() => navigation.navigate("SignIn")}
        />
      }
    />
  );
}
