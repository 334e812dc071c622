import { expect, it, vi } from 'vitest';
import { translate } from './translator';

vi.mock('../store/preferences-store', () => ({
  usePreferences: { getState: () => ({ language: 'fr' }), subscribe: () => {} },
}));

it('keeps French marks beside their words, and leaves what was typed alone', () => {
  expect(translate('search.searchFor', { text: 'tarte ?' })).toBe('Chercher «\u00a0tarte ?\u00a0»');
});
