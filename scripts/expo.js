// Expo's CLI without telemetry, and without its online checks and account.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';
require('expo/bin/cli');
