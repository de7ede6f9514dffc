import { z } from 'zod';
import { t } from '../../../i18n';
import { parseWebAddress, withoutQuery } from '../../common/webAddress';

/** People paste the address with or without `http://` and the API's path. */
function toBaseUrl(typed: string): string {
  const url = parseWebAddress(
    typed.includes('://') ? typed : `http://${typed}`,
  );

  return url && !/\s/.test(typed)
    ? withoutQuery(url).replace(/\/v1(\/chat\/completions|\/models)?$/, '')
    : '';
}

export const serverAddressSchema = z.object({
  serverUrl: z
    .string()
    .trim()
    .transform(toBaseUrl)
    .pipe(z.string().min(1, t('models.server.urlInvalid'))),
  key: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, t('models.server.keyInvalid')),
});

export const serverSettingsSchema = serverAddressSchema.extend({
  modelName: z.string().trim().min(1, t('models.server.modelEmpty')),
});

export type ServerAddress = z.output<typeof serverAddressSchema>;
export type ServerSettings = z.output<typeof serverSettingsSchema>;
