import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import type { Schemas } from "../../../services/api/types";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useMembershipsQuery } from "../queries";
import { getOpenLocations, useWorkspace } from "../workspace";

export function LocationListScreen({ navigation }: ScreenProps<"LocationList">): ReactElement {
  const { t } = useTranslation();
  const { business, member } = useWorkspace();
  const { refetch } = useMembershipsQuery();
  const archivedLocations = member.locations.filter(location => location.isArchived);

  function renderRow({ id, name, address, isArchived }: Schemas["Location"]): ReactElement {
    return (
      <SettingsRow
        key={id}
        title={name}
        subtitle={address}
        icon={isArchived ? "archive-outline" : "map-marker-outline"}
        tone={isArchived ? "amber" : "orange"}
        onPress={() => navigation.navigate("EditLocation", { locationId: id })}
      />
    );
  }

  return (
    <Screen title={t("business.locations.title")} subtitle={business.name} isGrouped>
      <ScrollContent onRefresh={refetch}>
        <RowGroup>{getOpenLocations(member).map(renderRow)}</RowGroup>
        {archivedLocations.length > 0 && (
          <Section title={t("business.locations.archived")}>
            <RowGroup>{archivedLocations.map(renderRow)}</RowGroup>
          </Section>
        )}
      </ScrollContent>
      {member.hasAllLocations && (
        <ScreenFooter>
          <Button
            label={t("business.locations.add")}
            icon="plus"
            requiresConnection
            onPress={() => navigation.navigate("NewLocation")}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
