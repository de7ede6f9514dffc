import { createNativeByteMover } from '../../../src/platform/engine/byteMover';
import { createNativeEngine } from '../../../src/platform/engine/engine';
import { createNativeFileAccess } from '../../../src/platform/engine/fileAccess';
import { host } from './host';

const openSource = (path: string) => host.engine.openFile(path);

export const engine = createNativeEngine(host.engine);
export const bytes = createNativeByteMover(host.engine, openSource);
export const fileAccess = createNativeFileAccess(host.engine, openSource);
