const { runExpo } = require('./expoCli');

runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
