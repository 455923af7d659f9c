import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef, useImperativeHandle } from 'react';
import { createCameraService } from '../../services/camera';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(),
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));

const camera = createCameraService();

function renderPreview() {
  const nativeCamera = {
    recordAsync: jest.fn(async () => ({ uri: 'file:///cache/Camera/a.mov' })),
    stopRecording: jest.fn(),
  };
  CameraView.mockImplementation(function MockCameraView({ ref }) {
    useImperativeHandle(ref, () => nativeCamera);
    return null;
  });
  const ref = createRef();
  render(<camera.PreviewView ref={ref} />);
  return { preview: ref.current, nativeCamera };
}

afterEach(() => jest.clearAllMocks());

describe('PreviewView', () => {
  it('opens the front camera in video mode', () => {
    renderPreview();

    expect(CameraView.mock.lastCall[0]).toMatchObject({ facing: 'front', mode: 'video' });
  });

  it('passes maxDurationSec to the native recorder', async () => {
    const { preview, nativeCamera } = renderPreview();

    await preview.recordVideo({ maxDurationSec: 60 });

    expect(nativeCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 60 });
  });

  it('resolves a recording to its cache URI', async () => {
    const { preview } = renderPreview();

    expect(await preview.recordVideo({ maxDurationSec: 60 })).toBe('file:///cache/Camera/a.mov');
  });

  it('stops the native recorder', () => {
    const { preview, nativeCamera } = renderPreview();

    preview.stopRecording();

    expect(nativeCamera.stopRecording).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with camera permission %s and microphone permission %s',
  (hasCamera, hasMicrophone, expected) => {
    it(`resolves isPermitted to ${expected}`, async () => {
      Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: hasCamera });
      Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: hasMicrophone });

      expect(await camera.isPermitted()).toBe(expected);
    });

    it(`resolves requestPermission to ${expected}`, async () => {
      Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: hasCamera });
      Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: hasMicrophone });

      expect(await camera.requestPermission()).toBe(expected);
    });
  },
);
