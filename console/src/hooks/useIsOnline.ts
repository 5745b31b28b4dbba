import { useNetwork } from '@mantine/hooks';

export function useIsOnline(): boolean {
  return useNetwork().online;
}
