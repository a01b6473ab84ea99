import { TintedCircle } from './IconCircle';
import { Text } from './Text';

const TONES = ['accent', 'info', 'warning', 'primary', 'success'];

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // The non-joiner keeps two Urdu initials from forming a word.
  return outerWords
    .map((word) => [...word][0] ?? '')
    .join('\u200C')
    .toUpperCase();
}

function selectTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
}

/** Initials on a tint that is always the same for one `name`. Pass the name without a title. */
export function Avatar({ name, size = 44 }) {
  const tone = selectTone(name);
  const fontSize = Math.round(size * 0.33);
  const textStyle = { fontSize, lineHeight: Math.round(fontSize * 1.5) };
  return (
    <TintedCircle tone={tone} size={size}>
      <Text variant="bodyStrong" color={tone} allowFontScaling={false} style={textStyle}>
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}
