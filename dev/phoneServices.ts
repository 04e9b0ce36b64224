import { phoneServices } from '@/platform/phone/phoneServices';
import type { PlatformServices } from '@/platform/PlatformServices';

import { fakeBilling } from './fakeBilling';
import { fakePhonePush } from './fakePhonePush';

export const services: PlatformServices = {
  ...phoneServices,
  push: fakePhonePush,
  billing: fakeBilling,
};
