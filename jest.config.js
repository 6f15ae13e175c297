module.exports = require('./test/configFor')('ios', ['{src,plugins,test}/**/*.test.{ts,tsx}']);
