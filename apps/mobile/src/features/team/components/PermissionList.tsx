import { hasPermission, type PermissionHolder } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Icon, Row, Section, Text } from "../../../components/ui";
import { describePermission } from "../accessLabels";

/** Omits the permissions of modules that the business has switched off. */
export function PermissionList(holder: PermissionHolder): ReactElement {
  const { t } = useTranslation();
  const permissions = holder.permissions.filter(permission => hasPermission(holder, permission));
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
