@font-face {
  font-family: 'Roboto-Light';
  src: url('/fonts/Roboto-Light.ttf');
}
@font-face {
  font-family: 'Roboto-Regular';
  src: url('/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: 'Roboto-Medium';
  src: url('/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: 'Roboto-Bold';
  src: url('/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: 'RobotoSlab-SemiBold';
  src: url('/fonts/RobotoSlab-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0e1116;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
