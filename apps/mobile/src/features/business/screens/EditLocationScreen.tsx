import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { NotFoundScreen } from "../../../navigation/NotFoundScreen";
import type { ScreenProps } from "../../../navigation/types";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { LocationForm } from "../components/LocationForm";
import { useEditLocation, useSetLocationArchived } from "../settingsQueries";
import { useWorkspace } from "../workspace";

export function EditLocationScreen({ route }: ScreenProps<"EditLocation">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const runConfirmedAction = useConfirmedAction();
  const { locationId } = route.params;
  const editLocation = useEditLocation(locationId);
  const setArchived = useSetLocationArchived(locationId);
  const location = useWorkspace().member.locations.find(({ id }) => id === locationId);
  if (!location) return <NotFoundScreen />;

  const action = location.isArchived ? "restore" : "archive";
  return (
    <LocationForm
      title={t("business.locations.edit")}
      location={location}
      onSave={editLocation.mutateAsync}
    >
      <Button
        label={t(`business.locations.${action}.label`)}
        variant={location.isArchived ? "tonal" : "danger"}
        isLoading={setArchived.isPending}
        requiresConnection
        onPress={() =>
          runConfirmedAction({
            title: t(`business.locations.${action}.title`, { name: location.name }),
            message: t(`business.locations.${action}.message`),
            confirmLabel: t(`business.locations.${action}.confirm`),
            isDestructive: !location.isArchived,
            run: () => setArchived.mutateAsync(!location.isArchived).then(goBack)
          })
        }
      />
    </LocationForm>
  );
}
