// What `npm test` runs: every test as iOS, and those that touch the device as Android too.
const android = require('./configFor')('android', [
  'src/components/Guarded.test.tsx',
  'src/device/reminders.test.ts',
  'src/screens/{copies,photos,settings}/*.test.tsx',
  'test/phone.test.tsx',
]);

module.exports = { rootDir: '..', projects: [require('../jest.config'), android] };
