type JoinCodeKind = 'invite' | 'club' | 'organiser';

interface JoinCode {
  kind: JoinCodeKind;
  value: string;
}

// The server issues each kind at its own length, so that one field can take all three.
const KINDS_BY_LENGTH = new Map<number, JoinCodeKind>([
  [6, 'invite'],
  [8, 'club'],
  [10, 'organiser'],
]);

const CODE_IN_LINK = /\/(?:join|club)\/([a-z0-9]+)/i;

/** Reads a code typed in any case with spaces or hyphens, or inside a pasted link. Returns null for other text. */
export function parseJoinCode(text: string): JoinCode | null {
  const value = (CODE_IN_LINK.exec(text)?.[1] ?? text).replace(/[\s-]/g, '').toUpperCase();
  const kind = KINDS_BY_LENGTH.get(value.length);
  return kind !== undefined && /^[A-Z0-9]+$/.test(value) ? { kind, value } : null;
}

/** Splits `code` into two halves, which are easier to read aloud. */
export function formatJoinCode(code: string): string {
  const midpoint = code.length / 2;
  return `${code.slice(0, midpoint)} ${code.slice(midpoint)}`;
}
