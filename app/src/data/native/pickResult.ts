import type { ImagePickerResponse } from 'react-native-image-picker';
import type { PickResult } from '../../domain/device/photoServices';

/** The picker never rejects: it reports cancellation and errors in `response`. */
export function toPickResult(response: ImagePickerResponse): PickResult {
  if (response.errorCode) {
    return { status: response.errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  const photos = (response.assets ?? []).flatMap(({ uri }) => (uri ? [{ uri }] : []));
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
}
