// Takes from Node what a phone lacks, so that code and libraries that need it fail here too.
const get = require('lodash/get');

for (const [holder, names] of Object.entries(require('./hermes-gaps'))) {
  for (const name of names) delete get(globalThis, holder)[name];
}
