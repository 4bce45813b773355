import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/formatters";
import { useAppRuntime } from "../../services/appRuntime";

/** Returns how long ago something was posted, or its date after a week. */
export function useAgeLabel({
  createdAt,
  editedAt
}: {
  createdAt: string;
  editedAt?: string | null;
}): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const minutes = differenceInMinutes(useAppRuntime().clock.getNow(), createdAt);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  function formatAge(): string {
    if (minutes < 1) return t("feed.age.now");
    if (hours < 1) return t("feed.age.minutes", { minutes });
    if (days < 1) return t("feed.age.hours", { hours });
    return days < 7 ? t("feed.age.days", { days }) : formatDate(createdAt);
  }

  return editedAt ? t("feed.age.edited", { age: formatAge() }) : formatAge();
}
