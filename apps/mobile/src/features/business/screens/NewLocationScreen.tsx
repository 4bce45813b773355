import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGeneratedId } from "../../../services/appRuntime";
import { LocationForm } from "../components/LocationForm";
import { PlanGate } from "../components/PlanGate";
import { useAddLocation } from "../settingsQueries";

export function NewLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useGeneratedId();
  const addLocation = useAddLocation();
  const title = t("business.locations.add");
  return (
    <PlanGate title={title} resource="locations">
      <LocationForm
        title={title}
        location={{ name: "", address: "" }}
        onSave={location => addLocation.mutateAsync({ ...location, id })}
      />
    </PlanGate>
  );
}
