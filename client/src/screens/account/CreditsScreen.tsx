import { useQuery } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { photoCreditsQuery } from "../../api/catalog";
import { QueryView } from "../../components/QueryView";
import {
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  SectionHeader,
  Tag,
} from "../../ui";
import { CREDITS_BY_SECTION, type Credit } from "./creditSources";

export function CreditsScreen() {
  const { t } = useTranslation();
  const photoCredits = useQuery(photoCreditsQuery);
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <NavigationHeader
        title={t("credits.title")}
        subtitle={version && t("credits.version", { version })}
      />
      <ScrollBody gap={8}>
        <CreditSection name="places" />
        <CreditSection name="transport" />
        <SectionHeader title={t("credits.sections.photos")} />
        <QueryView query={photoCredits}>
          {({ photos }) => (
            <ListCard>
              {photos.map(({ id, subject, author, licence }) => (
                <ListRow
                  key={id}
                  title={subject}
                  subtitle={author}
                  trailing={<Tag label={licence} />}
                />
              ))}
            </ListCard>
          )}
        </QueryView>
        <CreditSection name="design" />
        <CreditSection name="software" />
      </ScrollBody>
    </Screen>
  );
}

function CreditSection({ name }: { name: keyof typeof CREDITS_BY_SECTION }) {
  const { t } = useTranslation();
  const credits: Credit[] = CREDITS_BY_SECTION[name];
  return (
    <>
      <SectionHeader title={t(`credits.sections.${name}`)} />
      <ListCard>
        {credits.map((credit) => (
          <ListRow
            key={credit.name}
            title={credit.name}
            trailing={credit.licence && <Tag label={credit.licence} />}
          />
        ))}
      </ListCard>
    </>
  );
}
