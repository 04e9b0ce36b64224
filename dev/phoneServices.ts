import { phoneServices } from '@/platform/phone/phoneServices';
import type { PlatformServices } from '@/platform/PlatformServices';

import { fakeBilling } from './fakeBilling';

export const services: PlatformServices = { ...phoneServices, billing: fakeBilling };
