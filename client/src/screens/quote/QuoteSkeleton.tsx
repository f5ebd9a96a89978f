import { useTranslation } from "react-i18next";
import { Card, Row, SectionHeader, Skeleton, SkeletonGroup, SkeletonRows } from "../../ui";

export function QuoteSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("quote.sections.flights")} />
      <Card>
        <SkeletonRows rowCount={3} thumbnail={{ width: 22, height: 22 }} />
      </Card>
      <SectionHeader title={t("quote.sections.stays")} />
      <SkeletonGroup>
        <Row gap={8}>
          {["budget", "midRange", "upscale"].map((tier) => (
            <Card key={tier} flex padding={12} gap={12}>
              <Skeleton width="60%" />
              <Skeleton width="85%" height={10} />
              <Skeleton width="75%" height={14} />
            </Card>
          ))}
        </Row>
      </SkeletonGroup>
    </>
  );
}
