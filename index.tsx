import { registerRootComponent } from 'expo';

import { App } from '@/app/app';
import { createNativeServices } from '@/lib/native';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
