import {formatFileSize} from './fileSizes';

test.each([
  [100, '1 KB'],
  [10 * 1024 * 1024, '10 MB'],
  [1.5 * 1024 ** 3, '1.5 GB'],
])('%d bytes read as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
