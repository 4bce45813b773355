export function BusinessVacanciesSection(): null {
  return null;
}
