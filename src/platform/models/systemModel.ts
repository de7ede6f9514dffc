import NativeSystemModel from '../../../modules/system-model/spec/NativeSystemModelAndroid';
import { chatRunner } from '../../core/ask/prompt/chat';
import { onAbort } from '../../core/common/cancellation';
import type { SystemModel, SystemModelStatus } from '../../ports/ModelRunner';

/** Android's. Metro gives iOS the `.ios.ts` file, as each throws on the other. */
export const systemModel: SystemModel = {
  name: 'Gemini Nano',
  reportsUsage: true,
  status: () => NativeSystemModel.status() as Promise<SystemModelStatus>,
  install: () => NativeSystemModel.install(),

  ...chatRunner((messages, signal) => {
    const prompt = messages.map(message => message.content).join('\n\n');
    const reply = NativeSystemModel.generate(prompt);

    return reply.finally(onAbort(signal, () => NativeSystemModel.stop()));
  }),
};
