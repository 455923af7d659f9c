export function createFakeFileExportService() {
  return {};
}
