import { blankDraft } from '@cooking/core/publishing';
import { act, renderHook } from '@testing-library/react-native';
import { addClip } from '@/entities/editing';
import { useShooting } from '@/pages/camera/hooks/use-shooting';

jest.mock('@/entities/editing', () => ({ addClip: jest.fn(async () => true) }));
jest.mock('@/entities/session', () => ({ useMyId: () => 'me' }));
jest.mock('@/modules/crash-reports', () => ({}));
jest.mock('@/modules/photos', () => ({}));
jest.mock('@/shared/components', () => ({}));
jest.mock('@/shared/i18n', () => ({ useText: () => String }));

test('a remix records one clip, however often its source reports between two renders', async () => {
  const draft = blankDraft('draft');
  draft.project.remix = { mode: 'duet', source: { lengthSec: 3 } };
  const camera = {
    record: jest.fn(() => new Promise((resolve) => (camera.stop = () => resolve('clip.mp4')))),
  };
  const settings = { filming: true, speed: 1, countdownSec: 0 };
  const { result } = renderHook(() => useShooting(draft, settings, { current: camera }));

  act(() => result.current.pressShutter());
  const { onSourceStart, onSourceEnd } = result.current;
  await act(async () => [onSourceStart, onSourceStart, onSourceEnd].forEach((tell) => tell()));

  expect(camera.record).toHaveBeenCalledTimes(1);
  expect(addClip.mock.calls).toEqual([['me', 'draft', 'clip.mp4', 1]]);
  expect(result.current.phase).toEqual({ name: 'idle' });
});
