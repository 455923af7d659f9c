import { MAX_LABEL_LENGTH } from '@leeward/domain/limits';
import { toStorableText } from '@leeward/domain/storableText';
import { modelName } from 'expo-device';

export function createDeviceInfoService() {
  // The model is used because the name that the owner gave the phone often holds their own name.
  return { getDeviceName: () => toStorableText(modelName?.slice(0, MAX_LABEL_LENGTH) ?? '') };
}
