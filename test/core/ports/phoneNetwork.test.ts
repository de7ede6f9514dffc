import BlobUtil from 'react-native-blob-util';
import { phoneNetwork } from '../../../src/platform/network';

jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));

test('a download ignores the head of a request made beside it', async () => {
  const own = { taskId: 'own', status: 404, headers: { ETag: 'a' } };
  const other = { taskId: 'other', status: 200, headers: {} };
  const task = Object.assign(Promise.resolve({ info: () => own }), {
    taskId: own.taskId,
    stateChange: listener => [other, own, own].forEach(listener),
  });
  BlobUtil.config.mockReturnValue({ fetch: () => task });
  const onHead = jest.fn();

  const head = await phoneNetwork.download(
    { url: 'https://example.org/a.csv', headers: {}, path: '/a', onHead },
    new AbortController().signal,
  );

  expect(head).toEqual({ status: 404, headers: { etag: 'a' } });
  expect(onHead.mock.calls).toEqual([[head]]);
});
