import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { spacing } from "../../styles/theme";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

interface ReorderableCardProps {
  title: string;
  icon: IconName;
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
  children: ReactNode;
}

/** One item of an editor's list, with buttons that move and remove it. */
export function ReorderableCard({
  title,
  icon,
  index,
  itemCount,
  onMove,
  onRemove,
  children
}: ReorderableCardProps): ReactElement {
  const { t } = useTranslation();
  const name = `${index + 1}. ${title}`;
  return (
    <Card style={{ paddingTop: spacing.xs }}>
      <Row>
        <Icon name={icon} color="primary" size={20} />
        <Text
          variant="rowTitle"
          role="heading"
          numberOfLines={2}
          style={{ flex: 1, marginLeft: spacing.sm }}
        >
          {name}
        </Text>
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            label={t("common.moveUp", { name })}
            onPress={() => onMove(index, index - 1)}
          />
        )}
        {index < itemCount - 1 && (
          <IconButton
            icon="arrow-down"
            label={t("common.moveDown", { name })}
            onPress={() => onMove(index, index + 1)}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          label={t("common.remove", { name })}
          onPress={() => onRemove(index)}
        />
      </Row>
      {children}
    </Card>
  );
}
