import { clear } from "idb-keyval";

const form = document.querySelector("form");
const phoneWindow = document.querySelector("iframe").contentWindow;

// This page keeps the switches in its own fragment too, so that they survive a reload.
const applySwitches = () => {
    const fragment = `#${new URLSearchParams(new FormData(form))}`;
    history.replaceState(null, "", fragment);
    phoneWindow.location.replace(`/app.html${fragment}`);
};

const erasePhone = async () => {
    if (confirm("Erase this phone's data, including unsent orders?")) {
        await clear();
        phoneWindow.location.reload();
    }
};

const savedSwitches = new URLSearchParams(location.hash.slice(1));
for (const input of form.querySelectorAll("input")) {
    input.checked = savedSwitches.has(input.name);
}
applySwitches();

form.addEventListener("change", applySwitches);
form.querySelector("button").addEventListener("click", erasePhone);
