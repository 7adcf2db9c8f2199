#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { addressOf, serveBuild } from './staticServer.mjs';

// A browser keeps separate storage for each address. On another port her progress would seem to have
// gone, so the command never moves to one by itself.
const DEFAULT_PORT = '8411';
const USAGE = `Usage: vocabulary-quiz-study [--port <number>]   (default ${DEFAULT_PORT})`;

function explain({ code, message, port }) {
  if (code === 'NO_BUILD') return `${message}\nTo make one, run: npm run build:web`;
  if (code !== 'EADDRINUSE') return `${message}\n${USAGE}`;
  return (
    `Vocabulary Quiz Study may already be running: open ${addressOf(port)}\n` +
    'If that is another program, close it and try again. Progress is kept for this address only.'
  );
}

try {
  const { port, help } = parseArgs({
    options: { port: { type: 'string', default: DEFAULT_PORT }, help: { type: 'boolean' } },
  }).values;
  if (help) {
    console.log(USAGE);
  } else {
    if (!/^\s*\d+\s*$/.test(port) || Number(port) > 65535) {
      throw new Error(`The port must be a number from 0 to 65535, not "${port}"`);
    }
    const { url } = await serveBuild('dist', Number(port));
    console.log(`Vocabulary Quiz Study is at ${url}`);
  }
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
