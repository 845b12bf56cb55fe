/** Formats an integer with its sign, using a true minus sign. Zero has none. */
export const formatSignedInteger = (value: number): string => {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${Math.abs(value)}`;
};
