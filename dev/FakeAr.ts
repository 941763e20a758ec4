import { type ComponentType, createElement, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { createEmitter } from '@/lib/emitter';
import { applyAffine, createScaling } from '@/lib/geometry/affine';
import { composeHomographies, invertHomography, toHomography } from '@/lib/geometry/homography';
import { getDistance } from '@/lib/geometry/point';
import { createMutex } from '@/lib/mutex';
import type {
  ArFrame,
  ArSession,
  CameraPose,
  LockedPlane,
  TrackingState,
} from '@/services/ar-session';
import type { Homography, Point, Size } from '@/types/geometry';

import { addHandTremor } from './camera/hand-motion';
import { type CameraPlacement, getTableToImage } from './camera/pinhole';
import { createBlankJpeg } from './fakes/blank-jpeg';

const FRAME_PIXELS_PER_POINT = 2;

export interface FakeArState {
  isSupported: boolean;
  hasDepthSensor: boolean;
  doesSessionStart: boolean;
  doesPlaneLock: boolean;
  doesStillFail: boolean;
  trackingState: TrackingState;
  /** AR's plane millimetres per true table millimetre. */
  planeScale: number;
  tremorMm: number;
  placement: CameraPlacement;
  viewSize: Size;
  phase: 'stopped' | 'starting' | 'searching' | 'locked';
}

/** What the fake camera sees, and how long it takes to find the table. */
export interface FrameSource {
  View: ComponentType<{ store: StoreApi<FakeArState> }>;
  planeSearchMs: number;
  renderFrame: (placement: CameraPlacement, sizePx: Size) => Promise<Uint8Array>;
  renderStill: (placement: CameraPlacement) => Promise<Uint8Array>;
}

export interface FakeAr extends ArSession {
  setSupported: (isSupported: boolean) => void;
  setDepthSensor: (hasDepthSensor: boolean) => void;
  setSessionStarts: (doesSessionStart: boolean) => void;
  setPlaneLocks: (doesPlaneLock: boolean) => void;
  setStillFails: (doesStillFail: boolean) => void;
  setTrackingState: (trackingState: TrackingState) => void;
  /** With 0.01, AR reports every length 1% too long. */
  setScaleError: (scaleError: number) => void;
  setTremorMm: (tremorMm: number) => void;
  moveCamera: (placement: Partial<CameraPlacement>) => void;
  /** Puts the reticle on `tablePoint`, which is also its plane point without a scale error. */
  aimAt: (tablePoint: Point) => void;
  getState: () => FakeArState;
}

const BLANK_SOURCE: FrameSource = {
  View: () => null,
  planeSearchMs: 0,
  renderFrame: () => Promise.resolve(createBlankJpeg()),
  renderStill: () => Promise.resolve(createBlankJpeg()),
};

const INITIAL_STATE: FakeArState = {
  isSupported: true,
  hasDepthSensor: true,
  doesSessionStart: true,
  doesPlaneLock: true,
  doesStillFail: false,
  trackingState: 'normal',
  planeScale: 1,
  tremorMm: 0,
  placement: { target: { x: 0, y: 0 }, distanceMm: 700, tiltDeg: 0, rollDeg: 0 },
  viewSize: { width: 390, height: 844 },
  phase: 'stopped',
};

function getPlaneToImage({ placement, planeScale }: FakeArState, imageSize: Size): Homography {
  return composeHomographies(
    toHomography(createScaling(1 / planeScale)),
    getTableToImage(placement, imageSize),
  );
}

function getCameraPose(state: FakeArState): CameraPose | null {
  if (state.phase !== 'locked' || state.trackingState !== 'normal') return null;
  return {
    planeToView: getPlaneToImage(state, state.viewSize),
    reticlePoint: applyAffine(createScaling(state.planeScale), state.placement.target),
    tiltDeg: Math.abs(state.placement.tiltDeg),
  };
}

function addTremor(state: FakeArState): FakeArState {
  return { ...state, placement: addHandTremor(state.placement, state.tremorMm, Date.now()) };
}

function getReportedTrackingState({ phase, trackingState }: FakeArState): TrackingState | null {
  return phase === 'searching' || phase === 'locked' ? trackingState : null;
}

function getNextPhase(state: FakeArState): FakeArState['phase'] | null {
  if (state.phase === 'starting' && state.doesSessionStart) return 'searching';
  const canLock = state.doesPlaneLock && state.trackingState === 'normal';
  return state.phase === 'searching' && canLock ? 'locked' : null;
}

/** A pinhole camera over a table. Like a real session, it starts and locks its plane on timers. */
export function createFakeAr(source = BLANK_SOURCE): FakeAr {
  const store = createStore(() => INITIAL_STATE);
  const { getState, setState } = store;
  const planes = createEmitter<LockedPlane>();
  const trackingStates = createEmitter<TrackingState>();
  const poses = createEmitter<CameraPose>();
  const runTask = createMutex();
  let phaseTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextPhase(state: FakeArState, previous: FakeArState): void {
    const phase = getNextPhase(state);
    if (phase === getNextPhase(previous)) return;
    clearTimeout(phaseTimer);
    if (!phase) return;
    const delayMs = phase === 'locked' ? source.planeSearchMs : 0;
    phaseTimer = setTimeout(() => setState({ phase }), delayMs);
  }

  function emitChanges(state: FakeArState, previous: FakeArState): void {
    const trackingState = getReportedTrackingState(state);
    if (trackingState && trackingState !== getReportedTrackingState(previous)) {
      trackingStates.emit(trackingState);
    }
    if (state.phase === 'locked' && previous.phase !== 'locked') {
      planes.emit({ hasDepthSensor: state.hasDepthSensor });
    }
    const pose = getCameraPose(state);
    if (pose) poses.emit(pose);
  }

  function CameraView(): ReactElement {
    useEffect(() => {
      setState({ phase: 'starting' });
      return () => setState({ phase: 'stopped' });
    }, []);
    return createElement(
      View,
      {
        testID: 'camera-view',
        style: StyleSheet.absoluteFill,
        onLayout: ({ nativeEvent }) => setState({ viewSize: nativeEvent.layout }),
      },
      createElement(source.View, { store }),
    );
  }

  async function captureFrame(): Promise<ArFrame> {
    const state = addTremor(getState());
    if (!getCameraPose(state)) {
      throw new Error(`No pose in phase "${state.phase}", tracking "${state.trackingState}"`);
    }
    const sizePx = {
      width: Math.round(state.viewSize.width * FRAME_PIXELS_PER_POINT),
      height: Math.round(state.viewSize.height * FRAME_PIXELS_PER_POINT),
    };
    return {
      imageBytes: await source.renderFrame(state.placement, sizePx),
      frameToPlane: invertHomography(getPlaneToImage(state, sizePx)),
      motionMm: getDistance(state.placement.target, addTremor(getState()).placement.target),
    };
  }

  async function captureStill(): Promise<Uint8Array> {
    setState({ phase: 'stopped' });
    if (getState().doesStillFail) throw new Error('The still failed because doesStillFail is set');
    return source.renderStill(getState().placement);
  }

  function moveCamera(placement: Partial<CameraPlacement>): void {
    setState({ placement: { ...getState().placement, ...placement } });
  }

  store.subscribe(scheduleNextPhase);
  store.subscribe(emitChanges);

  return {
    isSupported: () => Promise.resolve(getState().isSupported),
    CameraView,
    onPlane: planes.subscribe,
    onTrackingState: trackingStates.subscribe,
    onCameraPose: (listener) => {
      // A camera at rest emits nothing, so a new listener gets the current pose at once.
      const pose = getCameraPose(getState());
      if (pose) listener(pose);
      return poses.subscribe(listener);
    },
    hitTest: () => getCameraPose(addTremor(getState()))?.reticlePoint ?? null,
    captureFrame: () => runTask(captureFrame),
    captureStill,
    setSupported: (isSupported) => setState({ isSupported }),
    setDepthSensor: (hasDepthSensor) => setState({ hasDepthSensor }),
    setSessionStarts: (doesSessionStart) => setState({ doesSessionStart }),
    setPlaneLocks: (doesPlaneLock) => setState({ doesPlaneLock }),
    setStillFails: (doesStillFail) => setState({ doesStillFail }),
    setTrackingState: (trackingState) => setState({ trackingState }),
    setScaleError: (scaleError) => setState({ planeScale: 1 + scaleError }),
    setTremorMm: (tremorMm) => setState({ tremorMm }),
    moveCamera,
    aimAt: (target) => moveCamera({ target }),
    getState,
  };
}
