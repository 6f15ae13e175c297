// Expo's CLI without telemetry. It is offline, and so has no account, unless `--online` is given.
const online = process.argv.includes('--online');
process.argv = process.argv.filter((argument) => argument !== '--online');
process.env.EXPO_NO_TELEMETRY = '1';
if (!online) process.env.EXPO_OFFLINE ??= '1';
require('expo/bin/cli');
