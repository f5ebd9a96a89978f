import { useQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { refreshExplore } from "../../api/explore";
import { blocksQuery, unblockUser } from "../../api/moderation";
import { QueryView } from "../../components/QueryView";
import { useAction } from "../../hooks/useAction";
import {
  Avatar,
  Button,
  IconTile,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  StateCard,
} from "../../ui";

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useQuery(blocksQuery);
  const unblock = useAction((userId: string) => unblockUser(userId).then(refreshExplore));
  return (
    <Screen>
      <NavigationHeader title={t("moderation.blockedUsers")} />
      <ScrollBody>
        <QueryView query={query}>
          {({ users }) =>
            users.length === 0 ? (
              <StateCard
                illustration={<IconTile icon={Ban} tone="neutral" size={64} isRound />}
                title={t("moderation.noBlocksTitle")}
                message={t("moderation.noBlocksMessage")}
              />
            ) : (
              <ListCard inset={68}>
                {users.map(({ userId, displayName: name }) => (
                  <ListRow
                    key={userId}
                    leading={<Avatar name={name} size={40} />}
                    title={name}
                    trailing={
                      <Button
                        label={t("moderation.unblock")}
                        accessibilityLabel={t("moderation.unblockUser", { name })}
                        variant="secondary"
                        size="small"
                        isLoading={unblock.isPending && unblock.variables === userId}
                        onPress={() => unblock.mutate(userId)}
                      />
                    }
                  />
                ))}
              </ListCard>
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
