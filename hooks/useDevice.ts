import { use } from 'react';
import { DeviceContext } from '@/context/DeviceContext';
import type { DeviceServices } from '@/services/device/device-services';

export function useDevice(): DeviceServices {
  const services = use(DeviceContext);
  if (!services) {
    throw new Error('useDevice was called outside DeviceContext.');
  }
  return services;
}
