/** A condition on a listing's tokens. */
export interface TokenQuery {
  /** In PostgreSQL's tsquery syntax. */
  text: string;
  /** Every matching listing has at least one of these tokens. */
  anchorTokens: string[];
  /** A rough share of all listings that have an anchor token, to choose between anchors. */
  frequency: number;
}

/** A token and the index of its first character in the folded text. */
export interface PositionedToken {
  token: string;
  position: number;
}

/** Keeps a token far below PostgreSQL's limit of 2,046 bytes. */
const MAX_NAME_LENGTH = 100;

/** `prefix` is upper case, which folded text never is, so the token cannot occur in text. */
export function createNameToken(prefix: string, foldedName: string): string {
  return `${prefix}:${[...foldedName].slice(0, MAX_NAME_LENGTH).join('')}`;
}

/** Folding removes quotes and backslashes, so nothing needs escaping. */
export function quoteToken(token: string): string {
  return `'${token}'`;
}

export function matchToken(token: string, frequency: number): TokenQuery {
  return { text: quoteToken(token), anchorTokens: [token], frequency };
}

/** No listing has this token. */
export const MATCH_NOTHING = matchToken('NOTHING:', 0);

function joinQueries(queries: TokenQuery[], operator: '&' | '|'): string {
  const texts = [...new Set(queries.map(query => query.text))];
  return texts.length > 1 ? `(${texts.join(operator)})` : texts.join('');
}

export function sortByFrequency(queries: TokenQuery[]): TokenQuery[] {
  return queries.toSorted((first, second) => first.frequency - second.frequency);
}

export function matchAll(queries: TokenQuery[]): TokenQuery {
  const [rarest] = sortByFrequency(queries);
  return rarest ? { ...rarest, text: joinQueries(queries, '&') } : MATCH_NOTHING;
}

export function matchAny(queries: TokenQuery[]): TokenQuery {
  if (queries.length === 0) {
    return MATCH_NOTHING;
  }
  return {
    text: joinQueries(queries, '|'),
    anchorTokens: [...new Set(queries.flatMap(query => query.anchorTokens))],
    frequency: queries.reduce((sum, query) => sum + query.frequency, 0),
  };
}

/** Matches `tokens` only at their distances from one another. */
export function matchPhrase(tokens: PositionedToken[], frequency: number): TokenQuery {
  const text = tokens.map(({ token, position }, index) => {
    const previous = tokens[index - 1];
    return (previous ? `<${position - previous.position}>` : '') + quoteToken(token);
  });
  const [longest] = tokens.toSorted((first, second) => second.token.length - first.token.length);
  return longest
    ? { text: text.join(''), anchorTokens: [longest.token], frequency }
    : MATCH_NOTHING;
}
