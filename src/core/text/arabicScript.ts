export function hasArabicLetter(text: string): boolean {
  return /[\u0621-\u064A]/.test(text);
}

export function convertToWesternDigits(text: string): string {
  // Arabic-Indic digits start at U+0660 and Persian digits at U+06F0, so the low four bits are the value.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
