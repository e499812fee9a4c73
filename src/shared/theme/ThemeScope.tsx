import {vars} from 'nativewind';
import {createContext, use, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {palettes, parseColorChannels, type ColorScheme, type Palette} from './palettes';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--${token}`,
    parseColorChannels(color).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

const variables = {light: createVariables(palettes.light), dark: createVariables(palettes.dark)};

/** A view whose descendants use `scheme`. Headers use a dark scope in both themes. */
export function ThemeScope({
  scheme,
  style,
  ...props
}: ViewProps & {scheme: ColorScheme}): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View {...props} style={[variables[scheme], style]} />
    </ColorSchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Returns the colours for what a class name cannot reach, such as SVG and map layers. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
