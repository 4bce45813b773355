import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Card,
  Column,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useCurrentUserQuery } from "../queries";
import { useSignOut } from "../useSignOut";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const userQuery = useCurrentUserQuery();
  const signOut = useSignOut();

  return (
    <Screen kind="tab" title={t("common.tabs.profile")} isGrouped>
      <QueryContent query={userQuery}>
        {user => (
          <ScrollContent onRefresh={userQuery.refetch}>
            <Card>
              <Row gap="lg">
                <Avatar name={user.name} url={user.avatarUrl} size={72} />
                <Column isFlexible>
                  <Text variant="screenTitle">{user.name}</Text>
                  {user.headline ? <Text color="textSecondary">{user.headline}</Text> : null}
                </Column>
              </Row>
            </Card>
            <Section title={t("profile.account")}>
              <RowGroup>
                <ListRow
                  title={t("profile.editTitle")}
                  subtitle={t("profile.editSummary")}
                  leading={<IconTile icon="account-edit-outline" tone="green" />}
                  onPress={() => navigation.navigate("EditProfile")}
                />
                <ListRow
                  title={t("profile.email")}
                  subtitle={user.email}
                  leading={<IconTile icon="email-outline" tone="blue" />}
                />
              </RowGroup>
            </Section>
            <RowGroup>
              <ListRow
                title={t("profile.signOut")}
                titleTone="red"
                leading={<IconTile icon="logout" tone="red" />}
                trailing={null}
                onPress={signOut}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
