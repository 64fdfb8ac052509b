import { createContext } from 'react';
import { useRequiredContext } from '../ui/use-required-context';
import type { Devices } from './devices';

export const DevicesContext = createContext<Devices | null>(null);

export function useDevices(): Devices {
  return useRequiredContext(DevicesContext);
}
