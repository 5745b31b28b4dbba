// Tokens for text as it is written, whether or not the dictionary knows it. They carry positions,
// so a phrase matches exactly the listings that contain it and never its scattered bigrams.
import { listLongVowelVariants } from '@gareichi/core/text/foldLongVowels';
import {
  foldCharacters,
  type FoldedCharacter,
  isAlphanumeric,
  isBoundary,
  isKana,
  joinCharacters,
  joinStrictCharacters,
  normalizeText,
} from '@gareichi/core/text/foldText';
import {
  matchAny,
  matchPhrase,
  matchToken,
  type PositionedToken,
  type TokenQuery,
} from './tokenQuery';

type Characters = readonly FoldedCharacter[];

const MAX_JOINED_RUN_COUNT = 4;
const MAX_TOKEN_LENGTH = 40;
const WORD_FREQUENCY = 0.02;
const CHARACTER_FREQUENCY = 0.1;
const TYRE_SIZE_PATTERN =
  /(?<!\d)(\d{2,3})\/(\d{2,3}) ?-? ?(?:Z?R|B)? ?-?([12]\d)(?!\d)(?:M\/C)?/gi;

/** Splits `characters` before each index for which `startsWord` holds. */
export function splitCharacters(
  characters: Characters,
  startsWord: (index: number) => boolean,
): FoldedCharacter[][] {
  const words: FoldedCharacter[][] = [];
  characters.forEach((character, index) => {
    if (index === 0 || startsWord(index)) {
      words.push([]);
    }
    words.at(-1)?.push(character);
  });
  return words;
}

/**
 * Joins the runs of letters or digits from `start` on, across hyphens and spaces and across one
 * change between letters and digits: 06455-MFA-D01 gives 06455, 06455mfa and 06455mfad.
 */
function listAlphanumericTokens(characters: Characters, start: number): string[] {
  const tokens: string[] = [];
  let text = '';
  let scriptChangeCount = 0;
  for (let index = start; tokens.length < MAX_JOINED_RUN_COUNT; index += 1) {
    const current = characters[index];
    const next = characters[index + 1];
    text += current?.value ?? '';
    if (!isBoundary(characters, index + 1)) {
      continue;
    }
    tokens.push(text.slice(0, MAX_TOKEN_LENGTH));
    if (!next || !isAlphanumeric(next) || next.separator === 'punctuation') {
      break;
    }
    scriptChangeCount += next.script === current?.script ? 0 : 1;
    const startsNumber =
      next.separator === 'space' && next.script === 'digit' && current?.script === 'digit';
    if (startsNumber || scriptChangeCount > 1) {
      break;
    }
  }
  return tokens;
}

/** Returns the tokens of `characters`: those that phrases are made of, and those matched alone. */
export function listTextTokens(characters: Characters): {
  phraseTokens: PositionedToken[];
  singleTokens: string[];
} {
  const phraseTokens: PositionedToken[] = [];
  const singleTokens: string[] = [];
  characters.forEach((character, position) => {
    if (isAlphanumeric(character)) {
      if (isBoundary(characters, position)) {
        const tokens = listAlphanumericTokens(characters, position);
        phraseTokens.push(...tokens.map(token => ({ token, position })));
      }
      return;
    }
    const isAlone = isBoundary(characters, position) && isBoundary(characters, position + 1);
    if (isAlone || !isKana(character)) {
      singleTokens.push(character.value);
    }
    const next = characters[position + 1];
    if (next?.separator === 'none' && !isAlphanumeric(next)) {
      const strictBigram = character.strictValue + next.strictValue;
      phraseTokens.push({ token: character.value + next.value, position });
      if (strictBigram.includes('ー') && character.script === next.script) {
        singleTokens.push(strictBigram);
      }
    }
  });
  return { phraseTokens, singleTokens };
}

/** Matches letters and digits as whole words, however the listing hyphenates or spaces them. */
export function matchAlphanumeric(word: Characters): TokenQuery {
  const runs = splitCharacters(word, index => word[index]?.script !== word[index - 1]?.script);
  const tokens: PositionedToken[] = [];
  let position = 0;
  for (const [index, run] of runs.slice(0, Math.max(1, runs.length - 1)).entries()) {
    const pair = joinCharacters([...run, ...(runs[index + 1] ?? [])]);
    tokens.push({ token: pair.slice(0, MAX_TOKEN_LENGTH), position });
    position += run.length;
  }
  return matchPhrase(tokens, WORD_FREQUENCY / runs.length);
}

function matchBigrams(word: Characters): TokenQuery {
  const strictText = joinStrictCharacters(word);
  // Two kana without their long vowel occur everywhere: ノート would find 写真のとおり.
  if (word.length === 2 && word.every(isKana) && strictText.includes('ー')) {
    return matchToken(strictText, WORD_FREQUENCY);
  }
  const bigrams = word.slice(1).map((_, position) => ({
    token: joinCharacters(word.slice(position, position + 2)),
    position,
  }));
  return matchPhrase(bigrams, WORD_FREQUENCY);
}

/** Matches kana and kanji anywhere in a listing's text. */
export function matchJapanese(word: Characters): TokenQuery {
  if (word.length === 1) {
    return matchToken(joinCharacters(word), CHARACTER_FREQUENCY);
  }
  const variants = listLongVowelVariants(joinStrictCharacters(word)).map(foldCharacters);
  return matchAny(variants.filter(variant => variant.length > 1).map(matchBigrams));
}

/** Takes the tyre sizes out of `text`: 120/70ZR17 and 120/70-17 give the same token. */
export function extractTyreSizes(text: string): { tokens: string[]; remainingText: string } {
  const tokens: string[] = [];
  const remainingText = normalizeText(text).replace(
    TYRE_SIZE_PATTERN,
    (_, width: string, profile: string, diameter: string) => {
      tokens.push(`TYRE:${width}_${profile}_${diameter}`);
      return '\n';
    },
  );
  return { tokens, remainingText };
}
