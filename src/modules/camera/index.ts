export type { CameraHandle, CameraStatus, Facing } from './types';
export {
  openCameraSettings,
  UNSEEN_IN_VIEWFINDER,
  Viewfinder,
  VIEWFINDER_KEYS,
} from './viewfinder';
