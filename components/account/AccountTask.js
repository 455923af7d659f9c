export function AccountTask() {
  return null;
}
