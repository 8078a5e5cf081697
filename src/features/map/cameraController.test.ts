import { createRegion } from '../../../test/support/createTestMap';
import { calculateDestination } from '../../geo/sphere';
import { createCameraController } from './cameraController';

const LAKE_BOUNDS = [8.27, 46.88, 8.63, 47.09];
const VESSEL = { lat: 47, lon: 8.4 };
const VISIBLE = { isVisible: true, isMotionReduced: false };

function setUpController({ zoom = 10, display = VISIBLE, isMapReady = true } = {}) {
  const camera = { moveTo: jest.fn(), fitBounds: jest.fn() };
  const controller = createCameraController(LAKE_BOUNDS);
  controller.setCamera(camera);
  controller.setDisplay(display);
  if (isMapReady) {
    controller.handleRegionChange(createRegion({ center: VESSEL, zoom }));
  }
  return { camera, controller };
}

test('the camera does not move before the map is ready', () => {
  const { camera } = setUpController({ isMapReady: false });
  expect(camera.fitBounds).not.toHaveBeenCalled();
});

test('the ready map shows the whole lake without animation', () => {
  const { camera } = setUpController();
  expect(camera.fitBounds.mock.calls).toEqual([[LAKE_BOUNDS, { durationMs: 0 }]]);
});

test.each([
  [11.9, 13],
  [12, 12],
  [16, 16],
])('following from zoom %d uses zoom %d', (zoom, expectedZoom) => {
  const { camera, controller } = setUpController({ zoom });
  controller.handleVesselChange(VESSEL);
  expect(camera.moveTo).toHaveBeenLastCalledWith(
    { center: VESSEL, zoom: expectedZoom },
    { durationMs: 400 },
  );
});

test('the camera glides linearly from one fix to the next', () => {
  const { camera, controller } = setUpController();
  controller.handleVesselChange(VESSEL);
  controller.handleVesselChange(VESSEL);
  expect(camera.moveTo.mock.lastCall[1]).toEqual({ durationMs: 1_000, isLinear: true });
});

test('a fix that interrupts a zoom animation still reaches the requested zoom', () => {
  const { camera, controller } = setUpController({ zoom: 13 });
  controller.handleVesselChange(VESSEL);
  controller.changeZoom(1);
  controller.handleRegionChange(createRegion({ center: VESSEL, zoom: 13.4 }));
  controller.handleVesselChange(VESSEL);
  expect(camera.moveTo.mock.lastCall[0].zoom).toBe(14);
});

test.each([
  [18.5, 1, 19],
  [7.5, -1, 7],
])('from zoom %d a change of %d stops at %d', (zoom, zoomDelta, expectedZoom) => {
  const { camera, controller } = setUpController({ zoom });
  controller.changeZoom(zoomDelta);
  expect(camera.moveTo.mock.lastCall[0]).toEqual({ zoom: expectedZoom });
});

test('reduced motion removes the animation', () => {
  const { camera, controller } = setUpController({
    display: { ...VISIBLE, isMotionReduced: true },
  });
  controller.handleVesselChange(VESSEL);
  expect(camera.moveTo.mock.lastCall[1]).toEqual({ durationMs: 0 });
});

test('a hidden map catches up with one move when it is shown again', () => {
  const { camera, controller } = setUpController();
  const laterPosition = { lat: 47.01, lon: 8.4 };
  controller.setDisplay({ ...VISIBLE, isVisible: false });
  controller.handleVesselChange(VESSEL);
  controller.handleVesselChange(laterPosition);
  controller.setDisplay(VISIBLE);
  expect(camera.moveTo.mock.calls).toEqual([
    [{ center: laterPosition, zoom: 13 }, expect.objectContaining({ durationMs: 0 })],
  ]);
});

test.each([
  [99, 'off'],
  [101, 'on'],
])('%d m from the start of a shown course, following is %s', (distanceM, expectedMode) => {
  const { controller } = setUpController();
  controller.showCourse(LAKE_BOUNDS, VESSEL);
  controller.handleVesselChange(calculateDestination(VESSEL, 90, distanceM));
  expect(controller.getState().followMode).toBe(expectedMode);
});

test('a gesture on a shown course keeps following off', () => {
  const { controller } = setUpController();
  controller.showCourse(LAKE_BOUNDS, VESSEL);
  controller.handleGestureStart();
  controller.handleVesselChange(calculateDestination(VESSEL, 90, 500));
  expect(controller.getState().followMode).toBe('off');
});

test('a zoom while following keeps the vessel as its center', () => {
  const { camera, controller } = setUpController();
  controller.handleVesselChange(VESSEL);
  controller.changeZoom(-1);
  expect(camera.moveTo).toHaveBeenLastCalledWith({ center: VESSEL, zoom: 12 }, { durationMs: 400 });
});

test('a zoom after a gesture does not return to the vessel', () => {
  const { camera, controller } = setUpController();
  controller.handleVesselChange(VESSEL);
  controller.handleGestureStart();
  controller.changeZoom(1);
  expect(camera.moveTo).toHaveBeenLastCalledWith({ zoom: 11 }, { durationMs: 400 });
});

test('a new padding fits the overview to the latest lake bounds', () => {
  const { camera, controller } = setUpController();
  const northernBounds = [8.27, 46.95, 8.63, 47.09];
  controller.setLakeBounds(northernBounds);
  controller.handlePaddingChange();
  expect(camera.fitBounds).toHaveBeenLastCalledWith(northernBounds, { durationMs: 400 });
});
