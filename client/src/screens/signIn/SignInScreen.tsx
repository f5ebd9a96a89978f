import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Link from "lucide-react-native/icons/link";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import type { SignInResult } from "../../api/account";
import { DisplayNameForm } from "../../components/DisplayNameForm";
import { PostcardScreen } from "../../components/PostcardScreen";
import { usePromptScreen } from "../../hooks/usePromptScreen";
import { useUser } from "../../hooks/useSession";
import { hasToken } from "../../hooks/useSignInGate";
import { type SignInParams, signInPrompt } from "../../navigation/prompts";
import {
  Button,
  IconTile,
  IllustratedMessage,
  LinkButton,
  playSuccessHaptic,
  ScrollBody,
} from "../../ui";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

type Step = "email" | "code" | "name" | "linked";

export function SignInScreen({ route }: StaticScreenProps<SignInParams | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [step, setStep] = useState<Step>("email");
  const [email, setEmail] = useState(user?.email ?? "");
  usePromptScreen(signInPrompt, hasToken);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep("code");
  }

  function finishSignIn(result: SignInResult): void {
    playSuccessHaptic();
    if (result.hasLinkedEarlierAccount) setStep("linked");
    else if (result.isNewUser) setStep("name");
    else navigation.goBack();
  }

  const skipButton = (
    <LinkButton label={t("signIn.name.skip")} color="text" onPress={navigation.goBack} />
  );
  return (
    <PostcardScreen action={step === "name" && skipButton}>
      <ScrollBody gap={20}>
        {match(step)
          .with("email", () => (
            <EmailStep
              initialEmail={email}
              message={
                user ? t("signIn.sessionEnded") : (route.params?.message ?? t("signIn.message"))
              }
              onCodeSent={showCodeStep}
            />
          ))
          .with("code", () => (
            <CodeStep
              email={email}
              onChangeEmail={() => setStep("email")}
              onSignedIn={finishSignIn}
            />
          ))
          .with("name", () => (
            <>
              <IllustratedMessage
                illustration={<IconTile icon={UserRound} size={64} isRound isOnTint />}
                title={t("signIn.name.title")}
                message={t("signIn.name.message")}
              />
              <DisplayNameForm
                initialName=""
                submitLabel={t("signIn.continue")}
                onSaved={navigation.goBack}
              />
            </>
          ))
          .with("linked", () => (
            <>
              <IllustratedMessage
                illustration={<IconTile icon={Link} tone="green" size={64} isRound isOnTint />}
                title={t("signIn.linked.title", { name: user?.displayName })}
                message={t("signIn.linked.message", { email })}
              />
              <Button label={t("signIn.continue")} onPress={navigation.goBack} />
            </>
          ))
          .exhaustive()}
      </ScrollBody>
    </PostcardScreen>
  );
}
