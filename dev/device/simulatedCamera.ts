import { PALETTES } from '@boresight/mobile/src/constants/palettes';
import { useDeviceStore } from './deviceStore';
import { requestPermission } from './simulatedPermissions';

const FRAME_SIZE_PX = 1080;
const FRAME_INTERVAL_MS = 200;
const SUBJECT_FRAME_FRACTION = 0.7;

function drawFrame(context: CanvasRenderingContext2D, image: HTMLImageElement): void {
  context.fillStyle = PALETTES.daylight.outline;
  context.fillRect(0, 0, FRAME_SIZE_PX, FRAME_SIZE_PX);
  if (image.complete && image.naturalWidth > 0) {
    const scale = (FRAME_SIZE_PX * SUBJECT_FRAME_FRACTION) / Math.max(image.width, image.height);
    const [width, height] = [image.width * scale, image.height * scale];
    const [left, top] = [(FRAME_SIZE_PX - width) / 2, (FRAME_SIZE_PX - height) / 2];
    context.drawImage(image, left, top, width, height);
  }
}

function createSimulatedStream(): MediaStream {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = FRAME_SIZE_PX;
  const context = canvas.getContext('2d');
  const stream = canvas.captureStream();
  const image = new Image();

  function updateFrame(): void {
    const imageUrl = useDeviceStore.getState().cameraImageUrl ?? '';
    if (image.getAttribute('src') !== imageUrl) {
      image.src = imageUrl;
    }
    if (context && stream.active) {
      drawFrame(context, image);
      setTimeout(updateFrame, FRAME_INTERVAL_MS);
    }
  }

  updateFrame();
  for (const track of stream.getVideoTracks()) {
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
  }
  return stream;
}

/** Gives expo-camera a video of the `cameraImageUrl` setting, so that no webcam is needed. */
export function simulateCamera(): void {
  const { mediaDevices } = navigator;
  const openWebcam = mediaDevices.getUserMedia.bind(mediaDevices);

  mediaDevices.getUserMedia = async (constraints) => {
    if (!requestPermission('cameraPermission')) {
      throw new DOMException('Permission denied', 'NotAllowedError');
    }
    const { isWebcamUsed } = useDeviceStore.getState();
    return isWebcamUsed ? openWebcam(constraints) : createSimulatedStream();
  };

  mediaDevices.enumerateDevices = async () => [
    { kind: 'videoinput', deviceId: 'rear', label: 'Rear camera' } as MediaDeviceInfo,
  ];
}
