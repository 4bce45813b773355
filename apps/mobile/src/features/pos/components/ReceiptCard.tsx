import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card, Column, Divider, RemoteImage, Text } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { buildReceiptContent, type Receipt } from "../receipt";
import { ReceiptRows } from "./ReceiptRows";

function CenteredLines({ lines }: { lines: string[] }): ReactElement {
  return (
    <Column>
      {lines.map((line, index) => (
        <Text key={index} variant="secondary" align="center">
          {line}
        </Text>
      ))}
    </Column>
  );
}

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  const workspace = useWorkspace();
  const { logoUrl } = workspace.business;
  const { title, headerLines, sections, footerLines } = buildReceiptContent(receipt, workspace);
  return (
    <Card>
      <Column align="center">
        {logoUrl && <RemoteImage url={logoUrl} style={styles.logo} />}
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
        <CenteredLines lines={headerLines} />
      </Column>
      {sections.map((rows, index) => (
        <Column key={index} gap="md">
          <Divider />
          <ReceiptRows rows={rows} />
        </Column>
      ))}
      {footerLines.length > 0 && <CenteredLines lines={footerLines} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: { width: 52, height: 52, borderRadius: radius.field, marginBottom: spacing.sm }
});
