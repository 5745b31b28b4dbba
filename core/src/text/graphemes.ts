// Hermes has no Intl.Segmenter, so every side counts with the same library.
export { countGraphemes } from 'unicode-segmenter/grapheme';
