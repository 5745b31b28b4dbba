// Hermes has no Intl.Segmenter, so every side counts with the same library.
export { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
