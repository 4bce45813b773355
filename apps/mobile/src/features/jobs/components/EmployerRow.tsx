import type { ReactElement } from "react";
import { Avatar, ListRow, RowGroup } from "../../../components/ui";
import type { Vacancy } from "../queries";

type EmployerRowProps = Pick<Vacancy, "businessName" | "logoUrl"> & {
  title: string;
  subtitle: string;
  onPress?(): void;
};

export function EmployerRow({
  businessName,
  logoUrl,
  ...rowProps
}: EmployerRowProps): ReactElement {
  return (
    <RowGroup>
      <ListRow leading={<Avatar name={businessName} url={logoUrl} />} {...rowProps} />
    </RowGroup>
  );
}
