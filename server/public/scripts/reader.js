const MIN_SWIPE_DISTANCE_PX = 48;
const PAGE_OFFSETS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

const reader = document.querySelector('.reader');
const pageList = reader.querySelector('.reader-pages');
const pages = [...reader.querySelectorAll('[data-page]')];
const progressSegments = [...reader.querySelectorAll('.reader-progress span')];
const backButton = reader.querySelector('[data-back]');
const nextButton = reader.querySelector('[data-next]');
const narrationButton = reader.querySelector('[data-narration]');

let currentIndex = 0;
let shouldNarrate = false;
let swipeStartX = null;

function getCurrentAudio() {
    return pages[currentIndex].querySelector('audio');
}

function pauseMedia() {
    for (const media of reader.querySelectorAll('audio, video')) {
        media.pause();
    }
}

function updateNarrationButton() {
    const audio = getCurrentAudio();
    narrationButton.hidden = audio === null;
    narrationButton.setAttribute('aria-pressed', String(audio !== null && !audio.paused && !audio.error));
}

function playNarration() {
    const audio = getCurrentAudio();
    if (audio) {
        audio.currentTime = 0;
        // play() rejects when a page turn interrupts it or the file cannot be loaded.
        audio.play().catch(updateNarrationButton);
    }
}

function showPage(pageIndex) {
    if (pageIndex < 0 || pageIndex >= pages.length) {
        return;
    }
    pauseMedia();
    currentIndex = pageIndex;
    pages.forEach((page, index) => page.toggleAttribute('hidden', index !== pageIndex));
    progressSegments.forEach((segment, index) => segment.classList.toggle('is-reached', index <= pageIndex));
    // Unlike `disabled`, `aria-disabled` keeps the keyboard focus on the button.
    backButton.setAttribute('aria-disabled', String(pageIndex === 0));
    nextButton.setAttribute('aria-disabled', String(pageIndex === pages.length - 1));
    updateNarrationButton();
    if (shouldNarrate) {
        playNarration();
    }
}

backButton.addEventListener('click', () => showPage(currentIndex - 1));
nextButton.addEventListener('click', () => showPage(currentIndex + 1));

reader.querySelector('[data-restart]').addEventListener('click', () => {
    showPage(0);
    nextButton.focus();
});

narrationButton.addEventListener('click', () => {
    shouldNarrate = getCurrentAudio().paused;
    pauseMedia();
    if (shouldNarrate) {
        playNarration();
    }
});

// Media events do not bubble, so they are captured.
reader.addEventListener('play', updateNarrationButton, { capture: true });
reader.addEventListener('pause', updateNarrationButton, { capture: true });

document.addEventListener('keydown', (event) => {
    const pageOffset = PAGE_OFFSETS_BY_KEY[event.key];
    // The browser uses arrow keys with a modifier for history, and in a video for seeking.
    const isBrowserShortcut = event.altKey || event.metaKey || event.target instanceof HTMLVideoElement;
    if (pageOffset && !isBrowserShortcut) {
        showPage(currentIndex + pageOffset);
    }
});

pageList.addEventListener('pointerdown', (event) => {
    const canSwipe =
        event.pointerType === 'touch' && event.isPrimary && !(event.target instanceof HTMLVideoElement);
    swipeStartX = canSwipe ? event.clientX : null;
});

pageList.addEventListener('pointerup', (event) => {
    const distance = swipeStartX === null ? 0 : swipeStartX - event.clientX;
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE_PX) {
        showPage(currentIndex + Math.sign(distance));
    }
});

reader.classList.add('is-paged');
reader.querySelector('.reader-progress').hidden = false;
reader.querySelector('.reader-controls').hidden = false;
showPage(0);
