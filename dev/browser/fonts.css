@font-face {
  font-family: 'Poppins-Regular';
  src: url('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');
}

@font-face {
  font-family: 'Poppins-Medium';
  src: url('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
}

@font-face {
  font-family: 'Poppins-Bold';
  src: url('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-Medium';
  src: url('@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
