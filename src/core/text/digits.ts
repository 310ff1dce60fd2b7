const ARABIC_INDIC_ZERO = 0x0660;

/** Converts Arabic-Indic and Persian digits. In both blocks the low four bits of a code point are its value. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toArabicDigits(text: string): string {
  return text.replace(/[0-9]/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}
