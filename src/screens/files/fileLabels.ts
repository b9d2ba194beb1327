import {t} from 'i18next';
import type {MediaFileResponse} from '../../api/generated';
import {formatDate} from '../../utils/dates';

const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

export function isPhoto(file: MediaFileResponse): boolean {
  return file.contentType.startsWith('image/');
}

/** "12 Jan 2027 · 1.4 MB" */
export function describeFile({
  createdAt,
  byteCount,
}: MediaFileResponse): string {
  const size =
    byteCount < BYTES_PER_MEGABYTE
      ? t('files.kilobytes', {size: Math.ceil(byteCount / BYTES_PER_KILOBYTE)})
      : t('files.megabytes', {
          size: (byteCount / BYTES_PER_MEGABYTE).toFixed(1),
        });
  return `${formatDate(createdAt)} · ${size}`;
}
