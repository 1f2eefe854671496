@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';

@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

body {
  font-family: Roboto, sans-serif;
  -webkit-font-smoothing: antialiased;
}

.icon {
  font: 20px/1 'MaterialIcons-Regular';
  letter-spacing: normal;
  text-transform: none;
  user-select: none;
}
