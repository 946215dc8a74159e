@font-face {
    font-family: Poppins-Regular;
    src: url("../../mobile/assets/fonts/Poppins-Regular.ttf");
}

@font-face {
    font-family: Poppins-Medium;
    src: url("../../mobile/assets/fonts/Poppins-Medium.ttf");
}

@font-face {
    font-family: Poppins-SemiBold;
    src: url("../../mobile/assets/fonts/Poppins-SemiBold.ttf");
}

@font-face {
    font-family: Poppins-Bold;
    src: url("../../mobile/assets/fonts/Poppins-Bold.ttf");
}

@font-face {
    font-family: MaterialDesignIcons;
    src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}
