import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lightTheme } from '../theme';

const SIZE = 38;
const ROW_OPACITIES = [1, 1, 0.8, 0.58, 0.36];

/** The app's icon: a sheet whose rows run off the edge. */
export function Logo() {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox="0 0 72 72"
        fill={lightTheme.colors.onSolid}
      >
        <Path d="M24 15h24a5 5 0 0 1 5 5v7H19v-7a5 5 0 0 1 5-5z" />
        {ROW_OPACITIES.map((opacity, row) => (
          <Path
            key={row}
            fillOpacity={opacity}
            d={`M19 ${30 + row * 9.5}h10v7H19z m12.5 0H53v7H31.5z`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: lightTheme.radii.search,
    backgroundColor: lightTheme.colors.primary,
  },
});
