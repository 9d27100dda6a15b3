import { createContext } from 'react';
import type { DeviceServices } from '@/services/device/device-services';

export const DeviceContext = createContext<DeviceServices | null>(null);
