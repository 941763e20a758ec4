import type { TrackingState } from '@/services/ar-session';

const NORMAL_STATE_CODE = 3;

/** Only Android sends reason 4, which Viro's own enum omits. */
const STATES_BY_REASON_CODE: Partial<Record<number, TrackingState>> = {
  2: 'excessive_motion',
  3: 'few_features',
  4: 'low_light',
};

/** The reason decides, because iOS pairs it with "limited" and Android with "unavailable". */
export function toTrackingState(stateCode: number, reasonCode: number): TrackingState {
  if (stateCode === NORMAL_STATE_CODE) return 'normal';
  return STATES_BY_REASON_CODE[reasonCode] ?? 'unavailable';
}
