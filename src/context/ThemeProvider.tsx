import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, StatusBar, useColorScheme } from 'react-native';
import type { ThemeChoice } from '../redux/slice/preferencesSlice';
import { darkTheme, lightTheme, ThemeContext } from '../theme';

export function ThemeProvider({
  choice,
  children,
}: PropsWithChildren<{ choice: ThemeChoice }>) {
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';

  // The system's own pickers and keyboards follow the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    }
  }, [choice]);

  return (
    <ThemeContext value={dark ? darkTheme : lightTheme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
