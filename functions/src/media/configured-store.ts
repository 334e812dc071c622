import { providers } from '../providers';
import type { MediaStore } from './store';

export function mediaStore(): MediaStore {
  return providers().media();
}
