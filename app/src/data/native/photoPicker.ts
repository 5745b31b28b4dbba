import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker } from '../../domain/device/photoServices';
import { toPickResult } from './pickResult';

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    // On iOS, launchCamera does not check the permission and would show a black viewfinder.
    // Android opens the system camera app, which needs no permission.
    if (Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission !== RESULTS.GRANTED) {
        return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
      }
    }
    return toPickResult(await launchCamera({ mediaType: 'photo', saveToPhotos: false }));
  },

  async pickPhotos(selectionLimit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      // Skips the picker's full-size HEIC conversion, since photoProcessor re-encodes every photo.
      assetRepresentationMode: 'current',
    });
    return toPickResult(response);
  },
};
