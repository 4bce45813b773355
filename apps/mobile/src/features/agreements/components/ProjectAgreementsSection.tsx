import type { ReactElement } from "react";

export function ProjectAgreementsSection(_props: { projectId: string }): ReactElement | null {
  return null;
}
