export function CircleConnectionTask() {
  return null;
}
