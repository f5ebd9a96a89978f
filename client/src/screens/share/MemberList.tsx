import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useSession";
import { useRemoveMember } from "../../hooks/useSharing";
import type { Trip } from "../../sync";
import { Avatar, LinkButton, ListCard, ListRow, SectionHeader } from "../../ui";

export function MemberList({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const removeMember = useRemoveMember(trip.id);
  return (
    <>
      <SectionHeader title={t("share.members")} subtitle={String(trip.members.length)} />
      <ListCard inset={68}>
        {trip.members.map((member) => {
          const name = member.displayName;
          const isSelf = member.userId === userId;
          return (
            <ListRow
              key={member.userId}
              leading={<Avatar name={name} size={40} />}
              title={isSelf ? t("share.you", { name }) : name}
              subtitle={t(`share.roles.${member.role}`)}
              trailing={
                trip.role === "owner" &&
                !isSelf && (
                  <LinkButton
                    label={t("share.remove")}
                    accessibilityLabel={t("share.removeMember", { name })}
                    color="danger"
                    onPress={() => removeMember(member)}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
