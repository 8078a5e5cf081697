import type { Runtime } from '../../app/runtime';
import { calculateDistanceM } from '../../geo/sphere';
import type { Unsubscribe } from '../../services/ReadableStore';
import type { Destination } from '../go-to/goToStore';
import type { CameraController } from './cameraController';
import { getLakePosition } from './getLakePosition';
import { calculateBounds } from './viewport';

const MIN_LINE_MARGIN_M = 150;
const LINE_MARGIN_RATIO = 0.25;
const DESTINATION_ZOOM = 13;

/** Shows the lake, and from then on moves the camera for each fix and each new destination. */
export function startCameraUpdates(runtime: Runtime, controller: CameraController): Unsubscribe {
  const { goToStore, packStore, positionTracker } = runtime;

  function showFix(): void {
    // A poor fix can lie kilometres off.
    if (positionTracker.getState().quality === 'good') {
      controller.handleVesselChange(getLakePosition(runtime));
    }
  }

  function showDestination({ lat, lon }: Destination): void {
    const center = { lat, lon };
    const position = getLakePosition(runtime);
    if (position === null) {
      controller.showPosition({ center, zoom: DESTINATION_ZOOM });
    } else {
      const marginM = MIN_LINE_MARGIN_M + calculateDistanceM(position, center) * LINE_MARGIN_RATIO;
      controller.showBounds(calculateBounds([position, center], marginM));
    }
  }

  controller.waitForVessel(packStore.getState().pack.content.lake.bounds);
  showFix();
  const subscriptions = [
    positionTracker.subscribe(showFix),
    goToStore.subscribe(({ destination }, previous) => {
      if (destination !== null && destination !== previous.destination) {
        showDestination(destination);
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
