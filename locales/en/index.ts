import account from './account.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import creations from './creations.json';
import editor from './editor.json';
import errors from './errors.json';
import home from './home.json';
import library from './library.json';
import media from './media.json';
import paywall from './paywall.json';
import plan from './plan.json';
import player from './player.json';
import print from './print.json';
import profile from './profile.json';
import report from './report.json';
import settings from './settings.json';
import share from './share.json';
import shell from './shell.json';
import sync from './sync.json';
import voice from './voice.json';
import voicePicker from './voicePicker.json';

export default {
    account,
    auth,
    chat,
    common,
    creations,
    editor,
    errors,
    home,
    library,
    media,
    paywall,
    plan,
    player,
    print,
    profile,
    report,
    settings,
    share,
    shell,
    sync,
    voice,
    voicePicker,
};
