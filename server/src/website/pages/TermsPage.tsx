import type { ReactElement } from 'react';

import type { Config } from '../../config.js';
import { limits } from '../../limits.js';
import { Layout } from '../components/Layout.js';

export function TermsPage({ config }: { config: Config }): ReactElement {
    const { OPERATOR_NAME, OPERATOR_EMAIL, DAILY_LIMIT_FREE, DAILY_LIMIT_PAID } = config;
    return (
        <Layout title="Terms">
            <article className="prose stack">
                <h1>Terms</h1>
                <p>
                    {OPERATOR_NAME} provides this Dayleaf service. These terms apply to the app and to this
                    website.
                </p>
                <h2>What Dayleaf is</h2>
                <p>
                    Dayleaf helps adults make picture stories, routines and daily plans for a person they
                    support. It is not a medical device and does not replace professional care.
                </p>
                <h2>Your content</h2>
                <ul>
                    <li>
                        Your photos and words stay yours. They are used to provide the service, as the{' '}
                        <a href="/privacy">Privacy notice</a> describes.
                    </li>
                    <li>
                        You need permission for each photo and video you add, from the person in it or their
                        guardian.
                    </li>
                    <li>Clone only your own voice, and only if you are an adult.</li>
                    <li>
                        Sexual, violent or degrading content is not allowed, and such scenes are not drawn.
                    </li>
                </ul>
                <h2>Drafts are made by AI</h2>
                <p>
                    Words and pictures can be wrong or unsuitable. Read every page before you approve it,
                    because the person you support sees only what you have approved. You can report a message
                    or a picture in the app.
                </p>
                <h2>Plans and payment</h2>
                <ul>
                    <li>
                        Free includes {limits.freeCreationCount} creations with pictures. Deleting one does
                        not give it back.
                    </li>
                    <li>
                        Standard adds unlimited creations and narration. Voice adds narration in your own
                        voice.
                    </li>
                    <li>
                        Subscriptions are bought through the App Store or Google Play and renew monthly until
                        you cancel there. The store handles refunds. Deleting your account does not cancel a
                        subscription.
                    </li>
                    <li>When a subscription ends, narration stops and nothing you made is deleted.</li>
                </ul>
                <h2>Fair use</h2>
                <p>
                    To prevent abuse, a free account can request {DAILY_LIMIT_FREE.toLocaleString('en')}{' '}
                    pictures a day, and a subscribed account {DAILY_LIMIT_PAID.toLocaleString('en')}. The same
                    limits apply separately to chat messages and to dictation.
                </p>
                <h2>Leaving</h2>
                <p>
                    You can <a href="/delete-account">delete your account</a> at any time.
                </p>
                <h2>Contact</h2>
                <p>
                    Write to <a href={`mailto:${OPERATOR_EMAIL}`}>{OPERATOR_EMAIL}</a>.
                </p>
            </article>
        </Layout>
    );
}
