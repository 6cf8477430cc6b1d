import { i18n } from '../locales/i18n';
import { formatDecimal } from './format-number';

const BYTES_PER_KB = 1024;

export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  return sizeKb < BYTES_PER_KB
    ? i18n.t('communities:document.kilobytes', { size: sizeKb })
    : i18n.t('communities:document.megabytes', { size: formatDecimal(sizeKb / BYTES_PER_KB, 1) });
}
