import type { Permission } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Icon, Row, Section, Text } from "../../../components/ui";
import { describePermission } from "../accessLabels";

export function PermissionList({ permissions }: { permissions: Permission[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("team.allowedSection")}>
      <Card>
        {permissions.map(permission => (
          <Row key={permission} gap="md">
            <Icon name="check" size={20} color="primary" />
            <Column isFlexible>
              <Text>{describePermission(permission)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
