import type {MediaFileResponse} from '../../api/generated';
import {formatDate} from '../../utils/dates';
import {formatFileSize} from '../../utils/fileSizes';

export function isPhoto(file: MediaFileResponse): boolean {
  return file.contentType.startsWith('image/');
}

/** "12 Jan 2027 · 1.4 MB" */
export function describeFile({
  createdAt,
  byteCount,
}: MediaFileResponse): string {
  return `${formatDate(createdAt)} · ${formatFileSize(byteCount)}`;
}
