import { phoneServices } from '@/platform/phone/phoneServices';
import type { PlatformServices } from '@/platform/PlatformServices';

export const services: PlatformServices = { ...phoneServices };
