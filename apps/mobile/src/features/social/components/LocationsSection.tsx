import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, IconTile, Row, Text } from "../../../components/ui";
import type { BusinessProfile } from "../businessQueries";

export function LocationsSection({ business }: { business: BusinessProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Text variant="screenTitle" role="heading">
        {t("social.business.locations")}
      </Text>
      {business.locations.map(({ id, name, address }) => (
        <Row key={id} gap="md">
          <IconTile icon="map-marker-outline" tone="orange" />
          <Column isFlexible>
            <Text variant="rowTitle">{name}</Text>
            {address ? (
              <Text variant="secondary" selectable>
                {address}
              </Text>
            ) : null}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
