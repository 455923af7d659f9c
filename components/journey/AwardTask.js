export function AwardTask() {
  return null;
}
