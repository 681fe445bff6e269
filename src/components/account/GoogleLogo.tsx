import type { JSX } from 'react';
import Svg, { G, Path } from 'react-native-svg';

/** Google's brand colours, which must not follow the theme. */
const segments = [
  { color: '#EA4335', path: 'M37.1 9.9A19.3 19.3 0 0 0 6.8 15.3' },
  { color: '#FBBC05', path: 'M6.8 15.3A19.3 19.3 0 0 0 6.8 32.7' },
  { color: '#34A853', path: 'M6.8 32.7A19.3 19.3 0 0 0 36.2 39' },
  { color: '#4285F4', path: 'M36.2 39A19.3 19.3 0 0 0 43.3 24.3H24' },
];

export function GoogleLogo(): JSX.Element {
  return (
    <Svg width={20} height={20} viewBox="0 0 48 48">
      <G fill="none" strokeWidth={9.2}>
        {segments.map(({ color, path }) => (
          <Path key={color} d={path} stroke={color} />
        ))}
      </G>
    </Svg>
  );
}
