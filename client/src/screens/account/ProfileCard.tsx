import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DisplayNameForm } from "../../components/DisplayNameForm";
import { PosterFan } from "../../components/PostcardScreen";
import { useIsSignedIn } from "../../hooks/useSession";
import { useSignInGate } from "../../hooks/useSignInGate";
import type { User } from "../../state/session";
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Sheet,
  StateCard,
  Tag,
  Text,
} from "../../ui";

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateCard
      illustration={<PosterFan cityIds={["interlaken", "paris", "rome"]} width={80} />}
      title={t("account.guestTitle")}
      message={t("signIn.message")}
      action={{ label: t("signIn.action"), onPress: () => navigation.navigate("SignIn") }}
    />
  );
}

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const runSignedIn = useSignInGate();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {!isSignedIn && (
        <Banner
          icon={KeyRound}
          tone="amber"
          title={t("account.sessionEnded")}
          message={t("account.sessionEndedHint")}
          trailing={
            <Button
              label={t("signIn.action")}
              size="small"
              onPress={() => navigation.navigate("SignIn")}
            />
          }
        />
      )}
      <Card>
        <Row gap={12}>
          <Avatar name={user.displayName} size={56} />
          <Column flex gap={2}>
            <Text variant="title3" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="bodySmall" color="muted" numberOfLines={1}>
              {user.email}
            </Text>
            {(user.authId !== null || user.isPlanner) && (
              <Row gap={6} paddingY={2} wrap>
                {user.isPlanner && <Tag label={t("account.planner")} tone="teal" />}
                {user.authId !== null && (
                  <Tag label={t("account.linked")} icon={Link} tone="green" />
                )}
              </Row>
            )}
          </Column>
          <IconButton
            icon={Pencil}
            variant="fill"
            accessibilityLabel={t("account.editName")}
            onPress={() => runSignedIn(() => setIsEditing(true))}
          />
        </Row>
      </Card>
      {isEditing && (
        <Sheet title={t("account.editName")} onClose={() => setIsEditing(false)}>
          <DisplayNameForm
            initialName={user.displayName}
            submitLabel={t("common.save")}
            onSaved={() => setIsEditing(false)}
          />
        </Sheet>
      )}
    </>
  );
}
