import { createRequire } from 'node:module';
import { createSocket } from '../../src/services/expo/socket';

export const nodeSocket = createSocket(createRequire(__filename)('ws') as typeof WebSocket);
