import Constants from 'expo-constants';
import { App } from '../App';
import { createPhoneServices } from '../services/phoneServices';
import { createFakeBillingService } from './fakes/billingService';
import { DEV_API_PORT } from './ports';

const [metroHost] = (Constants.expoConfig.hostUri ?? 'localhost').split(':');
const phoneServices = createPhoneServices({ apiUrl: `http://${metroHost}:${DEV_API_PORT}` });
const services = { ...phoneServices, billing: createFakeBillingService(phoneServices) };

export function PhoneApp() {
  return <App services={services} />;
}
