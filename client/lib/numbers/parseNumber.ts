export interface NumberLimits {
  min: number;
  max: number;
  fractional?: boolean;
  /** A unit that people may type after the number. */
  unit?: string;
}

export type NumberFault =
  | { kind: "missing" | "notANumber" | "notWhole" }
  | { kind: "outOfRange"; min: number; max: number }
  | { kind: "ambiguous"; small: number; large: number };

export type Parsed<Value> =
  { value: Value; fault?: undefined } | { value?: undefined; fault: NumberFault };

/** Reads a number as people type it: with a decimal comma or point, and stray spaces. */
export function parseNumber(text: string, limits: NumberLimits): Parsed<number> {
  const { min, max, fractional = false, unit } = limits;
  const tidy = text.normalize("NFKC").trim().toLowerCase();
  if (tidy === "") return { fault: { kind: "missing" } };

  const digits = (unit && tidy.endsWith(unit) ? tidy.slice(0, -unit.length) : tidy)
    .trim()
    .replace("−", "-")
    .replace(/^(\d{1,3}) (\d{3})\b/, "$1$2")
    .replace(/\s*[.,]\s*/, ".");
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(digits)) return { fault: { kind: "notANumber" } };

  const value = Number(digits);
  // "1,000" is one or a thousand depending on where its writer lives.
  const asThousands = Math.round(value * 1000);
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits) && asThousands <= max) {
    return { fault: { kind: "ambiguous", small: value, large: asThousands } };
  }
  if (value < min || value > max) return { fault: { kind: "outOfRange", min, max } };
  if (!fractional && !Number.isInteger(value)) return { fault: { kind: "notWhole" } };
  return { value };
}

export function parseOptionalNumber(text: string, limits: NumberLimits): Parsed<number | null> {
  return text.trim() === "" ? { value: null } : parseNumber(text, limits);
}
