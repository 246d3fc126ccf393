import { getAdapters } from '@/adapters';
import { Card, CharacterCounter, FieldError } from '@/components/ui';
import { MAX_CAPTION_LENGTH } from '@/constants/composer';
import { fontFamilies, typeScale, useThemeColors, useThemeScheme } from '@/theme';
import { countCharacters } from '@/utils/text';
import { segmentText } from '@/utils/text-segments';

const INPUT_STYLE = { ...typeScale.body, fontFamily: fontFamilies.regular, minHeight: 92, padding: 0 };

interface CaptionFieldProps {
  value: string;
  error?: string;
  onChange: (caption: string) => void;
  onCaretChange: (caretIndex: number) => void;
}

/** The caption input, with coloured hashtags and mentions and a character counter. */
export function CaptionField({ value, error, onChange, onCaretChange }: CaptionFieldProps) {
  const { HighlightedInput } = getAdapters();
  const colors = useThemeColors();
  const colorScheme = useThemeScheme();
  const runs = segmentText(value).map(({ kind, text }) => ({ text, isHighlighted: kind !== 'plain' }));

  return (
    <Card className="gap-1">
      <HighlightedInput
        aria-label="Caption"
        accessibilityHint={error}
        placeholder="Write a caption. Add #hashtags so others can find it."
        placeholderTextColor={colors['foreground-muted']}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        runs={runs}
        highlightStyle={{ color: colors.primary, fontFamily: fontFamilies.semibold }}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => onCaretChange(nativeEvent.selection.end)}
        style={[INPUT_STYLE, { color: colors.foreground }]}
      />
      <CharacterCounter count={countCharacters(value)} limit={MAX_CAPTION_LENGTH} />
      <FieldError message={error} />
    </Card>
  );
}
