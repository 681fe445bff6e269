import { createDeviceNotifications } from '@/services/deviceNotifications';
import type { Services } from '@/services/types';

export function createPhoneServices(): Pick<Services, 'deviceNotifications'> {
  return { deviceNotifications: createDeviceNotifications() };
}
