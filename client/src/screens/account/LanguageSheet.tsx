import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { languagePreferenceAtom } from "../../state/language";
import { Column, Row, SelectionMark, Sheet, Text, Touchable } from "../../ui";

const PREFERENCES = ["system", "ko", "en"] as const;

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [selectedPreference, setPreference] = useAtom(languagePreferenceAtom);
  return (
    <Sheet title={t("account.language.title")} onClose={onClose}>
      <Column role="radiogroup">
        {PREFERENCES.map((preference) => (
          <Touchable
            key={preference}
            role="radio"
            aria-checked={preference === selectedPreference}
            accessibilityLabel={t(`account.language.${preference}`)}
            onPress={() => {
              void setPreference(preference);
              onClose();
            }}
          >
            <Row gap={12} paddingY={16}>
              <SelectionMark kind="radio" isOn={preference === selectedPreference} />
              <Text variant="label">{t(`account.language.${preference}`)}</Text>
            </Row>
          </Touchable>
        ))}
      </Column>
      <Text variant="caption" color="muted">
        {t("account.language.hint")}
      </Text>
    </Sheet>
  );
}
