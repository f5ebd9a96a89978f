import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Column, LinkButton, Row, Text } from "../../ui";

export function TermsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap={8}>
      <Text variant="caption" color="muted" align="center">
        {t("legal.consent")}
      </Text>
      <Row gap={24} justify="center" wrap>
        {(["terms", "privacy"] as const).map((document) => (
          <LinkButton
            key={document}
            label={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate("Legal", { document })}
          />
        ))}
      </Row>
    </Column>
  );
}
