import { initLlama } from 'llama.rn';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import {
  chatRunner,
  CONTEXT_TOKENS,
  REPLY_SCHEMA,
  REPLY_TOKENS,
  type ChatMessage,
} from '../../core/ask/prompt/chat';
import { onAbort, throwIfCancelled } from '../../core/common/cancellation';
import type { DownloadableModel } from '../../ports/ModelRunner';

const ALL_LAYERS = 99;

// Two copies of the model would not fit in a phone's memory.
const inTurn = pLimit(1);

export const downloadableModel: DownloadableModel = {
  name: 'Qwen3.5 4B',
  approximateSize: 2_740_000_000,
  source: {
    hubUrl: 'https://huggingface.co',
    repository: 'unsloth/Qwen3.5-4B-GGUF',
    fileName: 'Qwen3.5-4B-Q4_K_M.gguf',
  },

  runnerFor: path =>
    chatRunner((messages, signal) =>
      inTurn(() => complete(path, messages, signal)),
    ),
};

/** Loads the model for one reply, so that its memory is free for the query. */
async function complete(
  path: string,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<string> {
  throwIfCancelled(signal);

  const context = await initLlama({
    model: path,
    n_ctx: CONTEXT_TOKENS,
    n_parallel: 1,
    // Metal is on every iPhone, but llama.rn's Android GPU support is partial.
    n_gpu_layers: Platform.OS === 'ios' ? ALL_LAYERS : 0,
  });
  const unlink = onAbort(signal, () => context.stopCompletion());

  try {
    throwIfCancelled(signal);

    const reply = await context.completion({
      messages,
      jinja: true,
      enable_thinking: false,
      temperature: 0,
      n_predict: REPLY_TOKENS,
      response_format: {
        type: 'json_schema',
        json_schema: { strict: true, schema: REPLY_SCHEMA },
      },
    });
    return reply.content || reply.text;
  } finally {
    unlink();
    await context.release();
  }
}
