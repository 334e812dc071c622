// In a browser gestures work without a root, so their library can load when one is needed.
export { Fragment as GestureRoot } from 'react';
