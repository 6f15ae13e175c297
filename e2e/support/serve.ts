// Serves the web export on loopback, uncompressed. /blank is an empty page of the same origin.
import { createServer } from 'node:http';
import sirv from 'sirv';
import { PORT } from './browser';

const files = sirv('dist', { dev: true });

export const server = createServer((request, response) => {
  if (request.url === '/blank')
    response.setHeader('content-type', 'text/html').end('<!doctype html>');
  else files(request, response);
}).listen(PORT, '127.0.0.1');
