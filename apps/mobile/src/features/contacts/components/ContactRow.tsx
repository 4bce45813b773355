import type { ReactElement } from "react";
import { Avatar, ListRow, type ListRowProps } from "../../../components/ui";
import type { Contact } from "../queries";

export function ContactRow({
  contact,
  ...rowProps
}: { contact: Contact } & Pick<ListRowProps, "trailing" | "onPress">): ReactElement {
  return (
    <ListRow
      title={contact.name}
      subtitle={contact.phone || contact.email}
      leading={<Avatar name={contact.name} size={44} />}
      {...rowProps}
    />
  );
}
