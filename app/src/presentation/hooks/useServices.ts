import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { DeviceServices } from '../../domain/device/deviceServices';
import { ServicesContext, type AppServices } from '../context/appServices';
import { useRequiredContext } from './useRequiredContext';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useApi(): ApiClient {
  return useServices().api;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}
