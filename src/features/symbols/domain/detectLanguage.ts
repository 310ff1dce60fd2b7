import type { Locale } from '@/core/locale';

export function detectLanguage(text: string): Locale | undefined {
  if (/[\u0621-\u064a]/.test(text)) return 'ar';
  return /ə/.test(text) ? 'az' : undefined;
}
