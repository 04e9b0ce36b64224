import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { phoneServices } from '@/platform/phone/phoneServices';

registerRootComponent(() => <App services={phoneServices} />);
