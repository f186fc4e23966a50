import type { ReactElement } from 'react';

import type { Config } from '../../config.js';
import { Layout } from '../components/Layout.js';

export function PrivacyPage({ config }: { config: Config }): ReactElement {
    const { OPERATOR_NAME, OPERATOR_EMAIL, AI_PROVIDER_NAME } = config;
    return (
        <Layout title="Privacy">
            <article className="prose stack">
                <h1>Privacy</h1>
                <p>
                    {OPERATOR_NAME} runs this Dayleaf service. Dayleaf holds photos and words about people you
                    care for, so this page says plainly what happens to them. There is no advertising and no
                    analytics.
                </p>
                <h2>What is stored</h2>
                <ul>
                    <li>Your name, your email address and a one-way hash of your password.</li>
                    <li>
                        The profiles you create: names, photos, optional details and support notes, and the
                        people, pets, places and things you add.
                    </li>
                    <li>
                        Your chats, stories, routines and plans, with their pictures, videos and narration,
                        and when each activity was done.
                    </li>
                    <li>
                        If you clone your voice: the time you gave consent. The recording is deleted once the
                        voice is made. Dictated audio is not stored.
                    </li>
                    <li>
                        If you subscribe: the store’s purchase reference, plan and dates. Payment details stay
                        with the store.
                    </li>
                </ul>
                <p>
                    The app keeps a copy on your phone so that it works offline. Signing out removes that
                    copy.
                </p>
                <h2>What the AI service receives</h2>
                <p>
                    With your consent, Dayleaf sends your messages, profile details, photos and recordings to{' '}
                    {AI_PROVIDER_NAME} to write drafts, draw pictures, transcribe dictation and make
                    narration. You can withdraw consent in the app’s Settings. Your plans and existing stories
                    keep working.
                </p>
                <p>
                    Pictures of personal care, such as using the toilet or bathing, show objects only. No
                    photo of a person is sent for them.
                </p>
                <h2>Shared links</h2>
                <p>
                    Anyone with a link you share can see and download the approved title, words, pictures,
                    videos and narration. These usually show the person’s name and likeness. A link never
                    includes the profile, its reference photos or your chat. Revoking a link stops it right
                    away.
                </p>
                <h2>Reports, crashes and cookies</h2>
                <ul>
                    <li>
                        When you report a message or a picture, {OPERATOR_NAME} gets an email with your
                        comment and the reported words. The report keeps a copy of those words and the picture
                        until you delete your account.
                    </li>
                    <li>
                        The app sends crash and error reports to Google’s Firebase Crashlytics. They hold
                        device details, and no names, email addresses or story text.
                    </li>
                    <li>
                        This website sets two cookies: one keeps you signed in, and one protects its forms.
                        Shared links set none.
                    </li>
                    <li>
                        Hashes of your network address and email address are kept for up to two days to limit
                        repeated attempts.
                    </li>
                </ul>
                <h2>Deleting your data</h2>
                <p>
                    When you delete a profile, story or routine in the app, its words, pictures and narration
                    are removed right away, except what a plan, a copy or a report still uses. Backups can
                    hold them for up to 30 days. When you edit something, a replaced picture is removed within
                    a day once it can’t be restored, and earlier wording after about a month.
                </p>
                <p>
                    You can also <a href="/delete-account">delete your account</a>. Sign-ins and shared links
                    end right away. Everything else, including a cloned voice at the AI service, is removed
                    within 30 days.
                </p>
                <h2>Contact</h2>
                <p>
                    For questions or requests about your data, write to{' '}
                    <a href={`mailto:${OPERATOR_EMAIL}`}>{OPERATOR_EMAIL}</a>.
                </p>
            </article>
        </Layout>
    );
}
