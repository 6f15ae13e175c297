// What `npm test` runs: every test as iOS, and those that touch the device as Android too.
const android = require('./configFor')('android', [
  'src/components/Guarded.test.tsx',
  'src/device/reminders.test.ts',
  'src/screens/backup/backup.test.tsx',
  'src/screens/{photos,settings}/*.test.tsx',
  'test/phone.test.tsx',
]);

module.exports = {
  rootDir: '..',
  projects: [require('../jest.config'), android],
  // A worker grows with each suite, and one of 2 GB takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '500MB',
};
