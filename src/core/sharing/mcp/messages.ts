import { z } from 'zod';

/** Has no handshake: every request names it. */
export const STATELESS_VERSION = '2026-07-28';

/** Agreed by `initialize`. Newest first. */
export const HANDSHAKE_VERSIONS = ['2025-11-25', '2025-06-18', '2025-03-26'];

export const VERSIONS = [STATELESS_VERSION, ...HANDSHAKE_VERSIONS];

const ERROR_CODES = {
  'Parse error': -32700,
  'Invalid request': -32600,
  'Method not found': -32601,
  'Invalid params': -32602,
  'Unknown tool': -32602,
  'Header mismatch': -32020,
  'Unsupported protocol version': -32022,
};

const idSchema = z.union([z.string(), z.number()]);

const metaSchema = z.object({
  progressToken: idSchema.optional(),
  'io.modelcontextprotocol/protocolVersion': z.string().optional(),
  'io.modelcontextprotocol/clientCapabilities': z.object({}).optional(),
});

const messageSchema = z.object({
  jsonrpc: z.literal('2.0'),
  /** A notification has none. */
  id: idSchema.optional(),
  method: z.string(),
  params: z
    .looseObject({
      _meta: metaSchema.prefault({}),
      requestId: idSchema.optional(),
    })
    .prefault({}),
});

export type Message = z.infer<typeof messageSchema>;

/** A JSON-RPC error, with the HTTP status that the specification gives it. */
export class RpcError extends Error {
  readonly code: number;

  constructor(
    message: keyof typeof ERROR_CODES,
    readonly status = 400,
    readonly data?: object,
  ) {
    super(message);
    this.code = ERROR_CODES[message];
  }
}

export function parseMessage(text: string): Message {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new RpcError(
      error instanceof z.ZodError ? 'Invalid request' : 'Parse error',
    );
  }
}

export function versionOf({ params }: Message): string | undefined {
  return params._meta['io.modelcontextprotocol/protocolVersion'];
}

export function checkVersion(requested: string | undefined): void {
  if (requested !== undefined && !VERSIONS.includes(requested)) {
    throw new RpcError('Unsupported protocol version', 400, {
      supported: VERSIONS,
      requested,
    });
  }
}
