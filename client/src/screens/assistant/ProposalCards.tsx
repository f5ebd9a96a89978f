import Check from "lucide-react-native/icons/check";
import Sparkles from "lucide-react-native/icons/sparkles";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { DraftTimeline } from "../../components/ai/DraftTimeline";
import { Flag } from "../../components/Flag";
import { type ProposalControls, useApplyDraft } from "../../hooks/useApplyDraft";
import { useCities } from "../../hooks/useCatalog";
import { canEditTrip, type Trip } from "../../sync";
import { Button, Card, Column, Divider, Icon, Row, Tag, Text } from "../../ui";
import { useApplyRoute } from "./useApplyRoute";

type Props<Proposal> = { trip: Trip; proposal: Proposal };
type Stop = Schemas["ProposedRoute"]["stops"][number];

export function DayProposalCard({ trip, proposal }: Props<Schemas["DayProposal"]>) {
  return (
    <ProposalCard trip={trip} title={proposal.title} controls={useApplyDraft(trip, proposal.days)}>
      <DraftTimeline days={proposal.days} />
    </ProposalCard>
  );
}

export function RouteProposalCard({ trip, proposal }: Props<Schemas["RouteProposal"]>) {
  const { before, after } = proposal;
  const findStop = (stops: Stop[], stop: Stop) => stops.find(({ id }) => id === stop.id);
  return (
    <ProposalCard trip={trip} title={proposal.title} controls={useApplyRoute(trip, proposal)}>
      <Column gap={10}>
        {after.stops.map((stop) => (
          <StopRow key={stop.id} stop={stop} earlier={findStop(before.stops, stop)} />
        ))}
        {before.stops
          .filter((stop) => !findStop(after.stops, stop))
          .map((stop) => (
            <StopRow key={stop.id} stop={stop} earlier={stop} isRemoved />
          ))}
      </Column>
    </ProposalCard>
  );
}

function StopRow({
  stop,
  earlier,
  isRemoved,
}: {
  stop: Stop;
  earlier?: Stop;
  isRemoved?: boolean;
}) {
  const { t } = useTranslation();
  const { getCity, getCityName } = useCities();
  const country = getCity(stop.cityId)?.country;
  const nights = t("format.nights", { count: stop.nights });
  const isChanged = earlier?.nights !== stop.nights;
  return (
    <Row gap={8}>
      {country && <Flag country={country} size={20} />}
      <Row flex gap={6} wrap>
        <Text variant="label" color={isRemoved ? "muted" : "text"}>
          {getCityName(stop.cityId)}
        </Text>
        {!earlier && <Tag label={t("assistant.proposal.added")} tone="ai" />}
      </Row>
      {isRemoved ? (
        <Tag label={t("assistant.proposal.removed")} tone="danger" />
      ) : (
        <Text variant={isChanged ? "labelSmall" : "bodySmall"} color={isChanged ? "ai" : "muted"}>
          {earlier && isChanged ? `${earlier.nights} → ${nights}` : nights}
        </Text>
      )}
    </Row>
  );
}

type CardProps = { trip: Trip; title: string; controls: ProposalControls; children: ReactNode };

function ProposalCard({ trip, title, controls, children }: CardProps) {
  const { t } = useTranslation();
  const { state, isBusy, apply, undo } = controls;
  return (
    <Card gap={12}>
      <Row gap={8}>
        <Icon icon={Sparkles} size={18} color="ai" />
        <Text flex variant="headline" role="heading">
          {title}
        </Text>
      </Row>
      <Divider />
      {children}
      {state === "open" && (
        <Button
          label={t("assistant.proposal.apply")}
          variant="ai"
          size="medium"
          isLoading={isBusy}
          isDisabled={!canEditTrip(trip)}
          onPress={apply}
        />
      )}
      {state === "applied" && (
        <Row justify="space-between">
          <Tag label={t("assistant.proposal.applied")} tone="green" icon={Check} isPill />
          <Button
            label={t("common.undo")}
            icon={Undo2}
            variant="secondary"
            size="small"
            isLoading={isBusy}
            isDisabled={!canEditTrip(trip)}
            onPress={undo}
          />
        </Row>
      )}
      {state === "outdated" && (
        <Text variant="caption" color="amber">
          {t("assistant.proposal.outdated")}
        </Text>
      )}
    </Card>
  );
}
