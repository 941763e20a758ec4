import { screen } from '@testing-library/react-native';

import { CancelledError } from '@/lib/async';
import {
  advanceTime,
  advanceUntilSettled,
  getSceneProps,
  lockTable,
  mountLockedSession,
  OVERHEAD_CAMERA,
} from '@/testing/device-ar-session';
import { getCameraTransform, mockViro } from '@/testing/mock-viro';

import { blockThread } from './block-thread';

jest.mock('@reactvision/react-viro', () => jest.requireActual('@/testing/mock-viro'));
jest.mock('./block-thread');
jest.useFakeTimers();

describe('remounting CameraView', () => {
  test('delays the new navigator until the old one has had time to shut down', async () => {
    const { session } = await mountLockedSession();

    screen.rerender(<session.CameraView key="retake" />);

    await advanceTime(300);
    expect(screen.queryByTestId('viro-navigator')).toBeNull();
    await advanceTime(300);
    expect(screen.getByTestId('viro-navigator')).toBeOnTheScreen();
  });

  test('mounts no navigator for a view that unmounts while it waits', async () => {
    const { session } = await mountLockedSession();

    screen.rerender(<session.CameraView key="second" />);
    screen.rerender(<session.CameraView key="third" />);
    await advanceTime(600);

    expect(mockViro.onNavigatorUnmount).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('viro-navigator')).toBeOnTheScreen();
  });

  test('hands the camera over when two views overlap', async () => {
    const { session } = await mountLockedSession();

    screen.rerender(
      <>
        <session.CameraView />
        <session.CameraView />
      </>,
    );
    await advanceTime(600);

    expect(mockViro.onNavigatorUnmount).toHaveBeenCalledTimes(1);
    expect(screen.getAllByTestId('viro-navigator')).toHaveLength(1);
  });

  test('locks a new plane', async () => {
    const { session, planes } = await mountLockedSession();

    screen.rerender(<session.CameraView key="retake" />);
    await advanceTime(600);
    await lockTable();

    expect(planes).toHaveLength(2);
  });

  test('is not disturbed by a still that the old view had started', async () => {
    const { session } = await mountLockedSession();
    const still = session.captureStill();
    await advanceTime(100);

    screen.rerender(<session.CameraView key="retake" />);

    await expect(advanceUntilSettled(still)).rejects.toThrow(CancelledError);
    expect(screen.getByTestId('viro-navigator')).toBeOnTheScreen();
  });
});

describe('unmounting CameraView', () => {
  test('drops events that were already queued', async () => {
    const { poses, trackingStates } = await mountLockedSession();
    const sceneProps = getSceneProps();

    screen.unmount();
    sceneProps.onCameraTransformUpdate(getCameraTransform(OVERHEAD_CAMERA));
    sceneProps.onTrackingUpdated(1, 1);

    expect(poses).toHaveLength(1);
    expect(trackingStates).toEqual(['normal']);
  });

  test('makes no further native call for a pending frame', async () => {
    const { session } = await mountLockedSession();
    const frame = session.captureFrame();
    await advanceTime(100);

    screen.unmount();
    mockViro.project.mockClear();

    await expect(advanceUntilSettled(frame)).rejects.toThrow(CancelledError);
    expect(mockViro.project).not.toHaveBeenCalled();
  });

  test('holds the removal of the navigator back until a queued call has started', async () => {
    const { session } = await mountLockedSession();
    session.captureFrame().catch(() => {});
    await advanceTime(10);
    blockThread.mockClear();

    screen.unmount();

    expect(blockThread.mock.calls).toEqual([[40]]);
  });

  test('does not block when no call is queued', async () => {
    await mountLockedSession();
    await advanceTime(100);
    blockThread.mockClear();

    screen.unmount();

    expect(blockThread).not.toHaveBeenCalled();
  });
});
