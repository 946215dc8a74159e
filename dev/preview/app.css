@import "./fonts.css";

body {
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    height: 100vh;
}

/* A phone has neither scrollbars that take space nor a focus ring. */
* {
    scrollbar-width: none;
    outline: none;
}

/* The navigators hide a screen with `display: none`. A FlashList inside it then measures each row
   as 0 high, and mounts them all. */
#root div[style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}

.date-picker {
    padding: 12px;
    border: 1px solid #949494;
    border-radius: 10px;
    font: 14px Poppins-Regular;
}
