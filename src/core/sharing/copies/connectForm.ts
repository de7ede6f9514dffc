import { z } from 'zod';
import { t } from '../../../i18n';
import { parseWebAddress } from '../../common/webAddress';
import { USUAL_PORT } from '../http/Endpoint';
import { isLocalHost } from '../http/localNetwork';
import { codeSchema } from '../pairing/rules';

export const connectSchema = z.object({
  address: z
    .string()
    .trim()
    .min(1, t('sharing.connect.addressEmpty'))
    .transform(originOf)
    .pipe(z.string(t('sharing.connect.addressInvalid'))),
  code: codeSchema,
});

export type ConnectForm = z.output<typeof connectSchema>;

/** The scheme and the usual port may be left out. */
function originOf(typed: string): string | undefined {
  const [host] = typed.replace(/^https?:\/\//i, '').split('/');
  const port = /:\d+$/.test(host) ? '' : `:${USUAL_PORT}`;
  const url = parseWebAddress(`http://${host}${port}`);

  return url && isLocalHost(url) ? url.origin : undefined;
}
