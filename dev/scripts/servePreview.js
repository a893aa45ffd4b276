// Serves the exported preview on loopback. Usage: node servePreview.js <port>
const http = require('node:http');
const path = require('node:path');
const handleRequest = require('serve-handler');
const { PREVIEW_ROOT } = require('./expoCli');

const options = {
  public: path.join(PREVIEW_ROOT, 'dist'),
  rewrites: [{ source: '**', destination: '/index.html' }],
};

http
  .createServer((request, response) => handleRequest(request, response, options))
  .listen(Number(process.argv[2]), '127.0.0.1');
