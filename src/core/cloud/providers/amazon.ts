import { providerError } from '../failures';
import type { S3Dialect } from './s3Protocol';
import { signV4, type AccessKey } from './signV4';

export const REGION_CODE = /^[a-z0-9-]*$/i;

const DEFAULT_REGION = 'us-east-1';

// A dot would break the wildcard certificate.
const FITS_IN_HOST_NAME = /^[a-z0-9-]+$/;

export function amazonDialect(
  account: AccessKey & { region: string; endpoint: string },
): S3Dialect {
  let region = account.region || DEFAULT_REGION;

  return {
    addressOf(bucket) {
      const host = `s3.${region}.amazonaws.com${region.startsWith('cn-') ? '.cn' : ''}`;
      if (!account.endpoint && FITS_IN_HOST_NAME.test(bucket)) {
        return `https://${bucket}.${host}`;
      }

      const service = account.endpoint || `https://${host}`;
      return bucket ? `${service}/${bucket}` : service;
    },

    authorize: (address, query) => signV4(account, region, address, query),

    // A bucket in another region answers with 301 or 400, and names its own.
    learnFrom(reply) {
      if (reply.status === 200) {
        return false;
      }

      const named =
        reply.headers['x-amz-bucket-region'] ?? providerError(reply)?.Region;
      if (!named || named === region || !REGION_CODE.test(named)) {
        return false;
      }

      region = named;
      return true;
    },
  };
}
