import { Text } from '@/components/ui';

/** Larger labels would overlap at a screen width of 320 points. */
const MAX_FONT_SCALE = 1.3;

type AxisLabelProps = { children: string; isSelected?: boolean };

export function AxisLabel({ children, isSelected = false }: AxisLabelProps) {
  return (
    <Text
      variant="micro"
      color={isSelected ? 'foreground' : 'muted'}
      className="font-medium"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
    >
      {children}
    </Text>
  );
}
