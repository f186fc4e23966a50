const PHONE_HEIGHT = 844;
/** The page's padding and the phone's border, above and below. */
const VERTICAL_MARGIN = 48;
const POLL_INTERVAL_MS = 2000;
const MAIL_MAX_COUNT = 5;

const STATUS_MESSAGES = {
    fakeAi: 'The AI service is fake: its replies are scripted, its pictures are illustrations and its voices are synthetic. Set AI_BASE_URL to use a real one.',
    realAi: 'The server uses the AI service at AI_BASE_URL.',
    unreachable: 'The development server is not answering. Check the output of npm run dev.',
};

const appFrame = document.getElementById('app');

/** Published by registerDevTools.ts, again after every reload of the app. */
let devTools;
let renderedMailCount = 0;

/** String children become text nodes, so mail is never parsed as markup. */
function createElement(tagName, properties, ...children) {
    const element = Object.assign(document.createElement(tagName), properties);
    element.append(...children);
    return element;
}

function createRow(label, buttons) {
    return createElement(
        'li',
        { className: 'row' },
        createElement('span', {}, label),
        createElement('div', {}, ...buttons),
    );
}

function createCopyButton(text) {
    const button = createElement('button', { className: 'button' }, text);
    button.addEventListener('click', async () => {
        await navigator.clipboard.writeText(text);
        button.classList.add('copied');
    });
    return button;
}

function createCommandButton({ name, run, isActive }) {
    const button = createElement(
        'button',
        { className: 'button', id: name.replaceAll(' ', '-'), ariaPressed: isActive?.() },
        name,
    );
    button.addEventListener('click', () => {
        run();
        renderCommands();
        document.getElementById(button.id).focus();
    });
    return button;
}

function createMailItem({ to, subject, text }) {
    const header = createElement('p', { className: 'muted' }, `To ${to} · ${subject}`);
    return createElement('li', { className: 'message' }, header, text);
}

function renderLogins() {
    const rows = Object.entries(devTools.demoAccounts).map(([tier, { email, password }]) =>
        createRow(tier, [email, password].map(createCopyButton)),
    );
    document.getElementById('logins').replaceChildren(...rows);
}

function renderCommands() {
    const commandsByGroup = Object.groupBy(devTools.commands, ({ group }) => group);
    const rows = Object.entries(commandsByGroup).map(([group, commands]) =>
        createRow(group, commands.map(createCommandButton)),
    );
    document.getElementById('commands').replaceChildren(...rows);
}

function renderMail(messages) {
    // Rendering an unchanged list would clear the selection of a code that is being copied.
    if (messages.length === renderedMailCount) return;
    renderedMailCount = messages.length;
    document
        .getElementById('mail')
        .replaceChildren(...messages.slice(-MAIL_MAX_COUNT).reverse().map(createMailItem));
}

function renderStatus(message) {
    const status = document.getElementById('status');
    if (status.textContent !== message) status.textContent = message;
}

async function pollServer() {
    if (!devTools) return;
    try {
        const mailResponse = await fetch(`${devTools.apiBaseUrl}/dev/mail`);
        renderMail(await mailResponse.json());
        // This route exists only while the fake AI service runs.
        const { ok: isAiFake } = await fetch(`${devTools.apiBaseUrl}/dev/image-requests`, { method: 'HEAD' });
        renderStatus(isAiFake ? STATUS_MESSAGES.fakeAi : STATUS_MESSAGES.realAi);
    } catch {
        renderStatus(STATUS_MESSAGES.unreachable);
    }
}

function handleMessage({ source, data }) {
    if (source !== appFrame.contentWindow || data !== 'dev-tools-ready') return;
    devTools = source.devTools;
    for (const [family, url] of Object.entries(devTools.fontUrls)) {
        document.fonts.add(new FontFace(family, `url("${url}")`));
    }
    renderLogins();
    renderCommands();
    Object.assign(document.getElementById('website-link'), { href: devTools.apiBaseUrl, hidden: false });
    document.getElementById('tools').hidden = false;
    pollServer();
}

function fitPhoneToWindow() {
    const scale = Math.min(1, (window.innerHeight - VERTICAL_MARGIN) / PHONE_HEIGHT);
    document.documentElement.style.setProperty('--phone-scale', scale);
}

window.addEventListener('message', handleMessage);
window.addEventListener('resize', fitPhoneToWindow);
fitPhoneToWindow();
setInterval(pollServer, POLL_INTERVAL_MS);
// Loaded last, so that its message cannot precede the listener.
appFrame.src = '/';
