export function JobSeekerLinks(): null {
  return null;
}
