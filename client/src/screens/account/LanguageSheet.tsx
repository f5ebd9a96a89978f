import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { ChoiceList } from "../../components/ChoiceList";
import { languagePreferenceAtom } from "../../state/language";
import { Sheet, Text } from "../../ui";

const PREFERENCES = ["system", "ko", "en"] as const;

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [selectedPreference, setPreference] = useAtom(languagePreferenceAtom);
  return (
    <Sheet title={t("account.language.title")} onClose={onClose}>
      <ChoiceList
        options={PREFERENCES.map((value) => ({ value, label: t(`account.language.${value}`) }))}
        value={selectedPreference}
        onChange={(preference) => {
          void setPreference(preference);
          onClose();
        }}
      />
      <Text variant="caption" color="muted">
        {t("account.language.hint")}
      </Text>
    </Sheet>
  );
}
