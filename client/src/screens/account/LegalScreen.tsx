import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { type LegalDocumentId, legalQuery } from "../../api/legal";
import { QueryView } from "../../components/QueryView";
import { useFormat } from "../../hooks/useFormat";
import {
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
  showToast,
  Text,
} from "../../ui";

export function LegalScreen({ route }: StaticScreenProps<{ document: LegalDocumentId }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(legalQuery);
  const { document } = route.params;
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={480} radius="card" />
    </SkeletonGroup>
  );
  return (
    <Screen>
      <NavigationHeader title={t(`legal.${document}.title`)} />
      <ScrollBody>
        <QueryView query={query} skeleton={skeleton}>
          {({ documents, supportEmail }) => (
            <>
              <Card gap={20}>
                {documents[document].sections.map(({ heading, text }) => (
                  <Column key={heading.en} gap={4}>
                    <Text variant="headline" role="heading">
                      {format.text(heading)}
                    </Text>
                    <Text color="muted">{format.text(text)}</Text>
                  </Column>
                ))}
              </Card>
              <ContactCard email={supportEmail} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function ContactCard({ email }: { email: string }) {
  const { t } = useTranslation();

  async function composeMail(): Promise<void> {
    try {
      await openURL(`mailto:${email}`);
    } catch {
      // The phone has no mail app.
      await setStringAsync(email);
      showToast({ message: t("legal.support.copied") });
    }
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Mail} />}
        title={t("legal.support.contact")}
        subtitle={email}
        onPress={composeMail}
      />
    </ListCard>
  );
}
