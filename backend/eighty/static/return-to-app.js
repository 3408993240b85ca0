// Some browsers open an app's URL scheme only after a tap, so the link stays on the page.
window.location.replace(document.getElementById('return-link').href);
