import { getEmergencyNumber } from '@leeward/domain/emergencyNumbers';
import { listHelplines } from '@leeward/domain/helplines';
import { useServices } from '../../contexts/ServicesContext';
import { usePreferences } from '../../stores/recordHooks';

/** Returns the numbers for the chosen country, or else for the device's region. */
export function useSupportRegion() {
  const { locale } = useServices();
  const regionCode = usePreferences().regionCode ?? locale.getLocale().regionCode;
  return {
    regionCode,
    emergencyNumber: getEmergencyNumber(regionCode),
    ...listHelplines(regionCode),
  };
}
