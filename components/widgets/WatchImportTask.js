export function WatchImportTask() {
  return null;
}
