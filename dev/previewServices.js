import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from '../services/apiClient';
import { createAppStateService } from '../services/appState';
import { createClock } from '../services/clock';
import { createLocaleService } from '../services/locale';
import { createRandomService } from '../services/random';
import { createSocketService } from '../services/sockets';
import { downloadFile } from './downloadFile';
import { createFakeDeviceServices } from './fakes/deviceServices';
import { createFakeNetworkService } from './fakes/deviceState';
import { createFakeFileExportService } from './fakes/fileExport';
import { createFakeLinkService } from './fakes/links';
import { DEV_API_PORT, METRO_PORT } from './ports';

// Metro serves the preview apart from the API. An exported preview is served by the API itself.
function getApiUrl() {
  const { hostname, origin, port } = window.location;
  return Number(port) === METRO_PORT ? `http://${hostname}:${DEV_API_PORT}` : origin;
}

function createBrowserNetworkService() {
  const network = createFakeNetworkService();
  const updateStatus = () => network.setOffline(!navigator.onLine);
  window.addEventListener('online', updateStatus);
  window.addEventListener('offline', updateStatus);
  updateStatus();
  return network;
}

// A browser opens web pages, and stands for a device that cannot dial.
async function openWebUrl(url) {
  const isWebUrl = url.startsWith('http');
  if (isWebUrl) window.open(url, '_blank', 'noopener');
  return isWebUrl;
}

export function createPreviewServices() {
  const baseServices = {
    storage: AsyncStorage,
    clock: createClock(),
    random: createRandomService(),
  };
  return {
    ...baseServices,
    ...createFakeDeviceServices(baseServices),
    locale: createLocaleService(),
    appState: createAppStateService(),
    network: createBrowserNetworkService(),
    apiClient: createApiClient({ baseUrl: getApiUrl() }),
    fileExport: createFakeFileExportService({ onShare: downloadFile }),
    sockets: createSocketService(),
    links: { ...createFakeLinkService(), openUrl: openWebUrl },
  };
}
