const form = document.querySelector('.editor');

// A form that the server rejected holds unsaved text from the start.
let hasUnsavedChanges = form.querySelector('.notice') !== null;

form.addEventListener('input', () => {
    hasUnsavedChanges = true;
});

form.addEventListener('submit', () => {
    hasUnsavedChanges = false;
});

window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges) {
        event.preventDefault();
    }
});
