import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Column, NavigationHeader, Screen, ScrollBody, Text } from "../../ui";

export function LegalScreen({ route }: StaticScreenProps<{ document: "terms" | "privacy" }>) {
  const { t } = useTranslation();
  const { document } = route.params;
  const sections: { heading: string; text: string }[] = Object.values(
    t(`legal.${document}.sections`, { returnObjects: true }),
  );
  return (
    <Screen>
      <NavigationHeader title={t(`legal.${document}.title`)} />
      <ScrollBody>
        <Card gap={20}>
          {sections.map(({ heading, text }) => (
            <Column key={heading} gap={4}>
              <Text variant="headline" role="heading">
                {heading}
              </Text>
              <Text color="muted">{text}</Text>
            </Column>
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
