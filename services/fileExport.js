export function createFileExportService() {
  return {};
}
