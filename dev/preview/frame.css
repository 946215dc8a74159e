@import "./fonts.css";

body {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 16px 48px;
    min-height: 100vh;
    margin: 0;
    background: #dfe3e8;
    color: #212121;
    font:
        14px Poppins-Regular,
        sans-serif;
}

.phone {
    overflow: hidden;
    border: 10px solid #1c1f24;
    border-radius: 32px;
    box-shadow: 0 16px 40px rgb(0 0 0 / 25%);
}

iframe {
    display: block;
    width: 360px;
    height: clamp(560px, 100vh - 64px, 780px);
    border: 0;
}

form {
    width: 240px;
    padding: 24px;
    border-radius: 20px;
    background: #fff;
}

h1 {
    margin: 0;
    font: 20px Poppins-SemiBold;
}

p {
    margin: 4px 0 12px;
    color: #616161;
    font-size: 13px;
}

label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 48px;
    cursor: pointer;
}

input {
    width: 44px;
    height: 24px;
    border-radius: 12px;
    background: radial-gradient(circle, #fff 8px, transparent 9px) left / 24px 24px no-repeat
        #757575;
    transition: background 0.15s;
    appearance: none;
    cursor: pointer;
}

input:checked {
    background-color: #1976d2;
    background-position: right;
}

button {
    width: 100%;
    min-height: 44px;
    margin-top: 12px;
    border: 1px solid;
    border-radius: 12px;
    background: none;
    color: #c62828;
    font: 14px Poppins-Medium;
    cursor: pointer;
}
