/** Valibot schemas for text inputs. Rules that span fields or need data are the server's. */
import * as v from 'valibot';

export function requireText(message: string) {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(message));
}

export function requireInteger(message: string) {
  return v.pipe(v.string(), v.trim(), v.regex(/^\d+$/, message), v.transform(Number));
}

/** A non-negative number with at most two decimals, kept as a string so that it stays exact. */
export function requireDecimal(message: string) {
  return v.pipe(
    v.string(),
    v.trim(),
    // The decimal keypad of some locales has only a comma.
    v.regex(/^(\d+|\d*[.,]\d{1,2})$/, message),
    v.transform(text => text.replace(',', '.')),
  );
}
