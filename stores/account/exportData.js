import { getLocalDate } from '@leeward/domain/localDate';

const EXPORT_FORMAT_VERSION = 1;
const EXPORT_TIMEOUT_MS = 60_000;

/** Opens the share sheet with one JSON file of the phone's data and, optionally, the server's. */
export async function exportData(stores, { includesServer }) {
  const { services, api, device, recordStore, valueStore } = stores;
  const server = includesServer
    ? await api.sendRequest({ path: '/v1/account/export', timeoutMs: EXPORT_TIMEOUT_MS })
    : null;
  const exportedAt = services.clock.getNow();
  const content = {
    format: 'leeward-export',
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    phone: {
      records: recordStore.getState().records,
      values: valueStore.getState().values,
      deviceValues: device.valueStore.getState().values,
    },
    server,
  };
  await services.fileExport.shareJsonFile({
    fileName: `leeward-${getLocalDate(exportedAt)}.json`,
    text: JSON.stringify(content, null, 2),
  });
}
