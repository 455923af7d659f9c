import { spawn } from 'node:child_process';
import { METRO_PORT } from './ports.js';

spawn(`expo start --port ${METRO_PORT} dev`, { shell: true, stdio: 'inherit' });
