import {
  CHANGE_HUES,
  type ChangeColorScheme,
  type ChangeHue,
  type WidgetStyle,
} from '../../settings';
import type { WidgetOptions } from '../setup';
import type { WidgetAppearance, WidgetColor, WidgetPalette, WidgetTree } from '../tree';
import { formatHexByte, tintColor, type HexColor } from './colors';

type Shades = Record<
  Exclude<WidgetColor, 'muted' | 'gain' | 'loss' | 'onFill'> | ChangeHue,
  HexColor
>;

interface StyleColors extends Record<WidgetAppearance, Shades> {
  /** Set for a style that does not follow the system appearance. */
  readonly fixedAppearance?: WidgetAppearance;
}

// Muted text, rules and panels are translucent, so that they also work over a wallpaper.
const MUTED_ALPHA = 'A3';

const STYLE_COLORS: Record<WidgetStyle, StyleColors> = {
  ios: {
    light: {
      background: '#FFFFFF',
      ink: '#111113',
      accent: '#0A63D6',
      rule: '#3C3C4329',
      panel: '#74748012',
      green: '#0F7F3D',
      red: '#D1261C',
      blue: '#0A63D6',
      orange: '#B85200',
    },
    dark: {
      background: '#161618',
      ink: '#FFFFFF',
      accent: '#5AA9FF',
      rule: '#EBEBF526',
      panel: '#EBEBF510',
      green: '#32D46A',
      red: '#FF6259',
      blue: '#5AA9FF',
      orange: '#FF9F2E',
    },
  },
  terminal: {
    fixedAppearance: 'dark',
    light: {
      background: '#EDF0E8',
      ink: '#0E1510',
      accent: '#8A4F00',
      rule: '#0E151038',
      panel: '#0E151012',
      green: '#086B2E',
      red: '#B81F1A',
      blue: '#0B57B8',
      orange: '#A8430A',
    },
    dark: {
      background: '#070A08',
      ink: '#E4EFE6',
      accent: '#FFB224',
      rule: '#9FE0B438',
      panel: '#9FE0B414',
      green: '#3BF07E',
      red: '#FF7B72',
      blue: '#4FC3FF',
      orange: '#FF8442',
    },
  },
  paper: {
    fixedAppearance: 'light',
    light: {
      background: '#F7F0E1',
      ink: '#211B14',
      accent: '#8A2322',
      rule: '#211B1440',
      panel: '#211B1410',
      green: '#2C6540',
      red: '#8A2322',
      blue: '#27548A',
      orange: '#9C4A0C',
    },
    dark: {
      background: '#201B15',
      ink: '#F4EBD8',
      accent: '#EB9A8C',
      rule: '#F4EBD840',
      panel: '#F4EBD814',
      green: '#9BCB9F',
      red: '#EB9A8C',
      blue: '#9DBFE8',
      orange: '#EBB070',
    },
  },
  nothing: {
    light: {
      background: '#F0F0EE',
      ink: '#0A0A0A',
      accent: '#CC151D',
      rule: '#0A0A0A2B',
      panel: '#FFFFFF8C',
      green: '#0A0A0A',
      red: '#CC151D',
      blue: '#1554C0',
      orange: '#B04A00',
    },
    dark: {
      background: '#000000',
      ink: '#FFFFFF',
      accent: '#FF3B41',
      rule: '#FFFFFF33',
      panel: '#FFFFFF14',
      green: '#FFFFFF',
      red: '#FF3B41',
      blue: '#6AAEFF',
      orange: '#FF8A24',
    },
  },
};

const TEXT_COLOR_APPEARANCES = { auto: undefined, light: 'dark', dark: 'light' } as const;

export function buildPalettes(
  { style, opacity, textColor }: Pick<WidgetOptions, 'style' | 'opacity' | 'textColor'>,
  changeColors: ChangeColorScheme,
): WidgetTree['palettes'] {
  const colors = STYLE_COLORS[style];
  const fixedAppearance = TEXT_COLOR_APPEARANCES[textColor] ?? colors.fixedAppearance;
  const hues = CHANGE_HUES[changeColors];
  const alpha = formatHexByte((opacity * 255) / 100);

  const buildPalette = (appearance: WidgetAppearance): WidgetPalette => {
    const shades = colors[fixedAppearance ?? appearance];
    const { background, ink, accent, rule, panel } = shades;
    return {
      background: `${background}${alpha}`,
      ink,
      muted: `${ink}${MUTED_ALPHA}`,
      accent: tintColor(accent, textColor),
      rule,
      panel,
      gain: tintColor(shades[hues.gain], textColor),
      loss: tintColor(shades[hues.loss], textColor),
      onFill: background,
    };
  };
  return { light: buildPalette('light'), dark: buildPalette('dark') };
}
