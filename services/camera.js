import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/**
 * The front camera. After `onReady`, `ref.recordVideo({ maxDurationSec })` starts a recording and
 * resolves to its cache URI once it ends, by that limit or by `ref.stopRecording()`.
 */
function PreviewView({ ref, style, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async recordVideo({ maxDurationSec }) {
      const { uri } = await cameraRef.current.recordAsync({ maxDuration: maxDurationSec });
      return uri;
    },
    stopRecording: () => cameraRef.current.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing="front"
      videoQuality="720p"
      mirror
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export function createCameraService() {
  return {
    PreviewView,

    /** Resolves to whether both the camera and the microphone are permitted. */
    async isPermitted() {
      const camera = await Camera.getCameraPermissionsAsync();
      const microphone = await Camera.getMicrophonePermissionsAsync();
      return camera.granted && microphone.granted;
    },

    /** Like `isPermitted`, but shows the system prompts where the platform still allows them. */
    async requestPermission() {
      const camera = await Camera.requestCameraPermissionsAsync();
      if (!camera.granted) return false;
      const microphone = await Camera.requestMicrophonePermissionsAsync();
      return microphone.granted;
    },
  };
}
