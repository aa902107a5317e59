// Metro inlines this import at its use, so MathJax loads with the first equation.
import { typesetEquation, type Equation } from './typesetEquation';

const MAX_CACHE_SIZE = 500;
const cache = new Map<string, Equation | null>();

function tryTypesetEquation(tex: string): Equation | null {
  try {
    return typesetEquation(tex);
  } catch {
    return null;
  }
}

/** Returns null when `tex` is not valid TeX. */
export function renderEquation(tex: string): Equation | null {
  if (!cache.has(tex)) {
    if (cache.size >= MAX_CACHE_SIZE) {
      cache.clear();
    }
    cache.set(tex, tryTypesetEquation(tex));
  }
  return cache.get(tex) ?? null;
}
