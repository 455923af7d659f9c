const MAX_AMOUNT_TEXT_LENGTH = 30;
const CURRENCY_SYMBOL_PATTERN = /^[$€£¥₹₩₽₺₪₱₦₴]|[$€£¥₹₩₽₺₪₱₦₴]$/g;
const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d{0,3}))?$/;
// Groups of two digits occur in Indian notation, as in 1,00,000.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,3}))?$/;

// The low four bits of an Arabic-Indic or Persian digit's code point are its value.
function convertArabicNumerals(text) {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.codePointAt(0) % 16)
    .replace('٫', '.')
    .replaceAll('٬', ' ');
}

/**
 * Returns the amount of money that `text` states, or null. A comma or a point is a decimal
 * separator wherever it cannot separate thousands. In an ambiguous case such as "1,200", the
 * locale's `decimalSeparator` decides.
 */
export function parseMoneyAmount({ text, decimalSeparator }) {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return null;
  const amountText = convertArabicNumerals(text.normalize('NFKC'))
    .trim()
    .replace(CURRENCY_SYMBOL_PATTERN, '')
    .trim();
  if (!/\d/.test(amountText)) return null;

  const ungroupedMatch = UNGROUPED_PATTERN.exec(amountText);
  const groupedMatch = GROUPED_PATTERN.exec(amountText);
  const hasLocaleSeparator = ungroupedMatch?.[2] === convertArabicNumerals(decimalSeparator ?? '.');

  if (groupedMatch && !hasLocaleSeparator) {
    const [, integerText, , fractionDigits = ''] = groupedMatch;
    return Number(`${integerText.replace(/\D/g, '')}.${fractionDigits}`);
  }
  return ungroupedMatch ? Number(amountText.replace(',', '.')) : null;
}
