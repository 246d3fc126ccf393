import { Text } from './Text';

/** Sepal's two-color logotype; `size` is its font size. */
export function Wordmark({ size = 30, onPicture }: { size?: number; onPicture?: boolean }) {
  const style = { fontSize: size, lineHeight: size * 1.25, letterSpacing: size * -0.04 };
  return (
    <Text
      role="heading"
      aria-label="Sepal"
      variant="title"
      color={onPicture ? 'on-picture' : 'foreground'}
      allowFontScaling={false}
      style={style}
    >
      se
      <Text
        variant="title"
        color={onPicture ? 'on-picture-primary' : 'primary'}
        allowFontScaling={false}
        style={style}
      >
        pal
      </Text>
    </Text>
  );
}
