import {
  Alert,
  Badge,
  Button,
  Card,
  createTheme,
  type CSSVariablesResolver,
  InputWrapper,
  Table,
} from '@mantine/core';

export const theme = createTheme({
  fontFamily: '"Noto Sans JP Variable", sans-serif',
  fontSizes: { xs: '0.75rem', sm: '0.875rem', md: '0.9375rem', lg: '1.125rem', xl: '1.5rem' },
  headings: {
    sizes: { h1: { fontSize: '1.5rem' }, h2: { fontSize: '1.125rem' }, h3: { fontSize: '1rem' } },
  },
  radius: { sm: '0.5rem', md: '0.875rem', lg: '1rem', xl: '2rem' },
  defaultRadius: 'md',
  respectReducedMotion: true,
  primaryColor: 'blue',
  primaryShade: { light: 6, dark: 3 },
  autoContrast: true,
  black: '#0F172A',
  // prettier-ignore
  colors: {
    blue: ['#F3F4FB', '#E9EEFF', '#C3CCFF', '#9C9CFF', '#8585FF', '#3D3DFF', '#0000FF', '#0000D6', '#0000AD', '#21357C'],
    dark: ['#F8FAFC', '#C9D2E0', '#9AA8BC', '#6B7891', '#28324D', '#232B55', '#1B2440', '#0B1020', '#080C19', '#050811'],
  },
  components: {
    Alert: Alert.extend({ defaultProps: { radius: 'lg' } }),
    Badge: Badge.extend({
      defaultProps: { variant: 'light', tt: 'none', size: 'lg', fz: 'xs', miw: 'max-content' },
    }),
    Button: Button.extend({ defaultProps: { radius: 'xl' } }),
    Card: Card.extend({
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        withBorder: true,
        bg: 'var(--mantine-color-body)',
      },
    }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    }),
    Table: Table.extend({ defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md' } }),
  },
});

function defineTone(colorName: string, text: string, surface: string): Record<string, string> {
  return {
    [`--mantine-color-${colorName}-text`]: text,
    [`--mantine-color-${colorName}-filled`]: text,
    [`--mantine-color-${colorName}-filled-hover`]: `color-mix(in srgb, ${text} 88%, black)`,
    [`--mantine-color-${colorName}-outline`]: text,
    [`--mantine-color-${colorName}-light-color`]: text,
    [`--mantine-color-${colorName}-light`]: surface,
    [`--mantine-color-${colorName}-light-hover`]: `color-mix(in srgb, ${surface} 96%, ${text})`,
  };
}

/** Maps the tokens of LOOK.md onto Mantine's variables. Use only the five tones defined here. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--color-surface': '#F4F6F8',
    '--color-field': '#F3F4FB',
    '--color-label': '#21357C',
    '--color-on-action': '#FFFFFF',
    '--mantine-color-dimmed': '#566479',
    '--mantine-color-placeholder': '#566479',
    '--mantine-color-error': '#C81E1E',
    '--mantine-color-gray-3': '#E5E7EB',
    ...defineTone('blue', '#0000FF', '#E9EEFF'),
    ...defineTone('red', '#C81E1E', '#FEF2F2'),
    ...defineTone('green', '#137A3A', '#ECFDF5'),
    ...defineTone('yellow', '#92400E', '#FFF4E5'),
    ...defineTone('gray', '#566479', '#F4F6F8'),
  },
  dark: {
    '--color-surface': '#151D33',
    '--color-field': '#1B2440',
    '--color-label': '#C3CCFF',
    '--color-on-action': '#0B1020',
    '--mantine-color-anchor': '#9C9CFF',
    '--mantine-color-placeholder': '#9AA8BC',
    '--mantine-color-error': '#FCA5A5',
    ...defineTone('blue', '#9C9CFF', '#232B55'),
    ...defineTone('red', '#FCA5A5', '#3A1620'),
    ...defineTone('green', '#6EE7A0', '#0F2E22'),
    ...defineTone('yellow', '#FCD38A', '#3A2A10'),
    ...defineTone('gray', '#9AA8BC', '#151D33'),
  },
});
