import { z, type ZodType } from 'zod';
import { t } from '../../../i18n';
import type { ModelRunner } from '../../../ports/ModelRunner';
import type { HttpReply, Network } from '../../../ports/Network';
import { throwIfCancelled } from '../../common/cancellation';
import { OfflineError, UserError } from '../../common/errors';
import { readJson } from '../../common/readJson';
import {
  chatRunner,
  CONTEXT_TOKENS,
  REPLY_SCHEMA,
  type ChatMessage,
} from '../prompt/chat';
import type { ServerAddress } from './serverSettings';

/** A model that cannot be told not to think needs room to. */
const THINKING_TOKENS = 4096;

const Message = z.object({ content: z.string().nullish() });
const ModelList = z.object({
  data: z.array(z.object({ id: z.string() })).nullable(),
});
const Completion = z.object({
  choices: z.array(z.object({ message: Message })).min(1),
});
const OllamaVersion = z.object({ version: z.string() });
const OllamaChat = z.object({ message: Message });

/** A server that the user runs: Ollama, LM Studio, llama.cpp or the like. */
export class ModelServer {
  constructor(
    private readonly network: Network,
    private readonly address: ServerAddress,
  ) {}

  async listModels(signal: AbortSignal): Promise<string[]> {
    const reply = await this.send('/v1/models', signal);
    return (bodyOf(reply, ModelList).data ?? []).map(model => model.id);
  }

  runner(model: string): ModelRunner {
    return chatRunner(async (messages, signal) => {
      const message = (await this.isOllama(signal))
        ? await this.chatWithOllama(model, messages, signal)
        : await this.chat(model, messages, signal);

      return message.content ?? '';
    });
  }

  /** LM Studio answers any path with 200, so the body has to decide. */
  private async isOllama(signal: AbortSignal): Promise<boolean> {
    const { body } = await this.send('/api/version', signal);
    return readJson(body, OllamaVersion) !== undefined;
  }

  private async chat(
    model: string,
    messages: ChatMessage[],
    signal: AbortSignal,
  ) {
    const path = '/v1/chat/completions';
    const request = {
      model,
      messages,
      stream: false,
      temperature: 0,
      max_tokens: THINKING_TOKENS,
      chat_template_kwargs: { enable_thinking: false },
    };

    const constrained = await this.send(path, signal, {
      ...request,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'query', strict: true, schema: REPLY_SCHEMA },
      },
    });

    const cannotConstrain =
      constrained.status >= 400 &&
      /response_format|json_schema|grammar/i.test(constrained.body);
    const reply = cannotConstrain
      ? await this.send(path, signal, request)
      : constrained;

    return bodyOf(reply, Completion).choices[0].message;
  }

  /** Ollama cuts a long prompt silently, and only its own API sets the size. */
  private async chatWithOllama(
    model: string,
    messages: ChatMessage[],
    signal: AbortSignal,
  ) {
    const reply = await this.send('/api/chat', signal, {
      model,
      messages,
      stream: false,
      think: false,
      format: REPLY_SCHEMA,
      options: {
        temperature: 0,
        num_ctx: CONTEXT_TOKENS + THINKING_TOKENS,
        num_predict: THINKING_TOKENS,
      },
    });

    return bodyOf(reply, OllamaChat).message;
  }

  private async send(
    path: string,
    signal: AbortSignal,
    body?: object,
  ): Promise<HttpReply> {
    const { serverUrl, key } = this.address;

    try {
      return await this.network.request(
        {
          method: body ? 'POST' : 'GET',
          url: serverUrl + path,
          headers: {
            ...(body && { 'Content-Type': 'application/json' }),
            ...(key ? { Authorization: `Bearer ${key}` } : {}),
          },
          ...(body && { body: JSON.stringify(body) }),
        },
        signal,
      );
    } catch {
      throwIfCancelled(signal);

      throw (await this.network.isOnline())
        ? new UserError(t('models.fault.unreachable', { serverUrl }))
        : new OfflineError();
    }
  }
}

function bodyOf<T>(reply: HttpReply, shape: ZodType<T>): T {
  const body = reply.status === 200 ? readJson(reply.body, shape) : undefined;

  if (body === undefined) {
    throw new UserError(faultOf(reply));
  }
  return body;
}

function faultOf({ status, body }: HttpReply): string {
  if (status === 401 || status === 403) {
    return t('models.fault.key');
  }
  if (/context.(size|length)|n_ctx/i.test(body)) {
    return t('models.fault.context');
  }
  if (/model.{0,200}not.found|no models loaded|invalid model/i.test(body)) {
    return t('models.fault.noModel');
  }
  if (status === 429 || status === 503) {
    return t('models.fault.busy');
  }

  return status < 400 || status === 404
    ? t('models.fault.notAServer')
    : t('models.fault.status', { status });
}
