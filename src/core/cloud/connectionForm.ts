import { z } from 'zod';
import { t } from '../../i18n';
import type { CloudProvider } from '../../ports/records/cloud';
import { parseTypedAddress } from '../common/webAddress';
import { REGION_CODE } from './providers/amazon';
import { parseConnectionString, parseSasUrl } from './providers/azureAccount';
import { parseKeyFile } from './providers/google';

const text = z.string().trim();
const needed = text.min(1, { error: t('cloud.invalid.required'), abort: true });

// These go into headers, so they may hold only visible ASCII.
const TOKEN = /^[!-~]*$/;

const FIELD_RULES = {
  keyId: needed.regex(TOKEN, t('cloud.invalid.token')),
  secret: needed,
  sessionToken: text.regex(TOKEN, t('cloud.invalid.token')),
  region: text.regex(REGION_CODE, t('cloud.invalid.region')),
  endpoint: text.refine(
    typed => !typed || parseTypedAddress(typed),
    t('cloud.invalid.endpoint'),
  ),
  keyFile: text.refine(parseKeyFile, t('cloud.invalid.keyFile')),
  account: needed.regex(/^[a-z0-9]{3,24}$/, t('cloud.invalid.account')),
  accountKey: needed.pipe(z.base64(t('cloud.invalid.accountKey'))),
  connectionString: needed.refine(
    parseConnectionString,
    t('cloud.invalid.connectionString'),
  ),
  sasUrl: needed.refine(parseSasUrl, t('cloud.invalid.sasUrl')),
};

export type CredentialField = keyof typeof FIELD_RULES;

/** The ways to sign in, and what each asks for. */
export const METHOD_FIELDS = {
  s3: ['keyId', 'secret', 'sessionToken', 'region', 'endpoint'],
  serviceAccount: ['keyFile'],
  hmac: ['keyId', 'secret'],
  accountKey: ['account', 'accountKey'],
  connectionString: ['connectionString'],
  sas: ['sasUrl'],
} satisfies Record<string, CredentialField[]>;

export type SignInMethod = keyof typeof METHOD_FIELDS;

export const PROVIDER_METHODS: Record<CloudProvider, SignInMethod[]> = {
  s3: ['s3'],
  gcs: ['serviceAccount', 'hmac'],
  azure: ['accountKey', 'connectionString', 'sas'],
};

export type ConnectionForm = Record<
  CredentialField | 'label' | 'bucket',
  string
> & { method: SignInMethod };

export function blankForm(method: SignInMethod): ConnectionForm {
  const blanks = Object.keys(FIELD_RULES).map(field => [field, '']);
  return { ...Object.fromEntries(blanks), method, label: '', bucket: '' };
}

function methodSchema(method: SignInMethod) {
  const fields = METHOD_FIELDS[method].map(field => [
    field,
    FIELD_RULES[field],
  ]);

  return z.object({
    ...Object.fromEntries(fields),
    method: z.literal(method),
    label: text,
    bucket: text.regex(/^([\w$][\w.-]*)?$/, t('cloud.invalid.bucket')),
  });
}

const [firstSchema, ...otherSchemas] = Object.values(PROVIDER_METHODS)
  .flat()
  .map(methodSchema);

/** Checks the chosen method's fields, and blanks those of the other methods. */
export const connectionSchema = z
  .discriminatedUnion('method', [firstSchema, ...otherSchemas])
  .transform(form => ({ ...blankForm('s3'), ...form })) as unknown as z.ZodType<
  ConnectionForm,
  ConnectionForm
>;
