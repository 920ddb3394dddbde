@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
