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

// The weights layer of qwen3:4b-instruct-2507-q4_K_M in Ollama's registry.
const MODEL_SHA256 =
  '85e4a5b7b8ef0e48af0e8658f5aaab9c2324c76c1641493f4d1e25fce54b18b9';

// Two copies of the model would not fit in a phone's memory.
const inTurn = pLimit(1);

export const downloadableModel: DownloadableModel = {
  name: 'Qwen3 4B Instruct',
  file: {
    url: `https://registry.ollama.ai/v2/library/qwen3/blobs/sha256:${MODEL_SHA256}`,
    size: 2_497_280_480,
    sha256: MODEL_SHA256,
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
