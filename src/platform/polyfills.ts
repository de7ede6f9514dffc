// What our libraries expect of a browser, and Hermes or React Native lacks.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
