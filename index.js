import { registerRootComponent } from 'expo';
import { App } from './App';
import { createPhoneServices } from './services/phoneServices';

const services = createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
