import { Text as NativeText, type TextProps } from 'react-native';

const SIZES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
};

const COLORS = {
  ink: 'text-ink',
  body: 'text-body',
  muted: 'text-muted',
  'accent-ink': 'text-accent-ink',
  'good-ink': 'text-good-ink',
  'warn-ink': 'text-warn-ink',
  'bad-ink': 'text-bad-ink',
  'on-fill': 'text-on-fill',
};

export type TextColor = keyof typeof COLORS;

export interface Props extends TextProps {
  size?: keyof typeof SIZES;
  color?: TextColor;
}

export function Text({ size = 'base', color = 'ink', className = '', ...props }: Props) {
  return <NativeText className={`${SIZES[size]} ${COLORS[color]} ${className}`} {...props} />;
}

export function Heading({ level = 2, className = '', ...props }: Props & { level?: 1 | 2 | 3 }) {
  return (
    <Text role="heading" aria-level={level} className={`font-semibold ${className}`} {...props} />
  );
}
