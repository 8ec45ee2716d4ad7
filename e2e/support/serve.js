const { createServer } = require('node:http');
const sirv = require('sirv');

createServer(sirv('dist', { single: true, dotfiles: true })).listen(Number(process.argv[2]), '127.0.0.1');
