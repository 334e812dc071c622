const { existsSync } = require('node:fs');
const path = require('node:path');

const STAND_INS = path.join(__dirname, 'app');

/** Each file of `src` that a local build replaces, and the file of `dev/app` that it gets instead. */
const REPLACEMENTS = {
  'shared/config/index.ts': 'config.ts',
  'modules/firebase/services.ts': 'firebase-services.ts',
  'modules/social-sign-in/index.ts': 'social-sign-in.ts',
  'modules/billing/index.ts': 'billing.ts',
  'modules/media-store/device-media-store.ts': 'device-media-store.ts',
  'pages/sign-in/components/other-ways.tsx': 'other-ways.tsx',
  'pages/wallet/components/withdrawal-summary.tsx': 'withdrawal-summary.tsx',
  'widgets/checkout/shop-view.tsx': 'shop-view.tsx',
  'widgets/identity-check/identity-note.tsx': 'identity-note.tsx',
  'widgets/sign-in-link/index.tsx': 'sign-in-link.tsx',
};

const standIns = new Map(
  Object.entries(REPLACEMENTS).map(([original, standIn]) => {
    const file = path.join(__dirname, '../src', original);
    if (!existsSync(file)) throw new Error(`dev/app/${standIn} replaces ${file}, which is gone.`);
    return [file, path.join(STAND_INS, standIn)];
  }),
);

/** The file that an import gets. Stand-ins get the originals, so that they can wrap them. */
exports.localFileFor = (file, importingFolder) =>
  importingFolder === STAND_INS ? file : (standIns.get(file) ?? file);
