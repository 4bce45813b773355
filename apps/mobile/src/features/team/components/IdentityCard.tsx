import type { ReactElement, ReactNode } from "react";
import { Avatar, Card, Column, Row, Text } from "../../../components/ui";

interface IdentityCardProps {
  name: string;
  headline: string;
  avatarUrl: string | null;
  children?: ReactNode;
}

export function IdentityCard({
  name,
  headline,
  avatarUrl,
  children
}: IdentityCardProps): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={name} url={avatarUrl} size={64} />
        <Column isFlexible>
          <Text variant="screenTitle">{name}</Text>
          {headline ? <Text color="textSecondary">{headline}</Text> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
