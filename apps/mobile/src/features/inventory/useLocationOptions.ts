import type { SelectOption } from "../../components/ui";
import { getOpenLocations, useWorkspace } from "../business/workspace";

export function useLocationOptions(): SelectOption<string>[] {
  return getOpenLocations(useWorkspace().member).map(({ id, name }) => ({
    value: id,
    label: name
  }));
}
