import type { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform, TurboModuleRegistry } from 'react-native';
import {
  chatRunner,
  REPLY_SCHEMA,
  REPLY_TOKENS,
} from '../../core/ask/prompt/chat';
import type { SystemModel } from '../../ports/ModelRunner';

const FIRST_IOS_VERSION = 26;

// The package's entry also loads the AI SDK, which needs web streams that
// Hermes lacks.
const apple =
  TurboModuleRegistry.getEnforcing<typeof AppleFoundationModels>(
    'NativeAppleLLM',
  );

export const systemModel: SystemModel = {
  name: 'Apple Intelligence',

  async status() {
    if (parseInt(String(Platform.Version), 10) < FIRST_IOS_VERSION) {
      return 'systemTooOld';
    }
    return apple.isAvailable() ? 'ready' : 'switchedOff';
  },

  ...chatRunner(async messages => {
    const parts = await apple.generateText(messages, {
      maxTokens: REPLY_TOKENS,
      schema: REPLY_SCHEMA,
    });

    return parts.map(part => (part.type === 'text' ? part.text : '')).join('');
  }),
};
