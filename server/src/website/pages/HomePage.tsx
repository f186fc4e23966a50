import { use, type ReactElement } from 'react';

import { limits } from '../../limits.js';
import { Layout } from '../components/Layout.js';
import { PageContext } from '../pageContext.js';

const FEATURES = [
    {
        scene: 'dentist',
        title: 'Stories',
        text: 'Show what will happen before it does: a new school, a haircut, a visit to the dentist.',
    },
    {
        scene: 'teeth',
        title: 'Routines',
        text: 'One clear step at a time, each with its own picture and one big Done button.',
    },
    {
        scene: 'park',
        title: 'Daily plans',
        text: 'The day in order, one activity after another. It keeps working with no connection.',
    },
];

export function HomePage(): ReactElement {
    const { isSignedIn } = use(PageContext);
    return (
        <Layout title="Picture stories, routines and daily plans" stylesheet="home">
            <div className="hero">
                <div className="hero-pictures">
                    <img src="/assets/art/scene-teeth.svg" alt="" />
                    <img src="/assets/art/scene-pool.svg" alt="" />
                    <img src="/assets/art/scene-school.svg" alt="" />
                </div>
                <div className="stack">
                    <h1>
                        Their own day, <br />
                        one picture at a time
                    </h1>
                    <p className="muted">
                        Stories, routines and daily plans that show the autistic person you support, with the
                        people and places they know. Make them in the Dayleaf app, then review, edit and print
                        stories and routines here.
                    </p>
                    <div className="cluster">
                        {isSignedIn ? (
                            <a className="button" href="/library">
                                Open your library
                            </a>
                        ) : (
                            <>
                                <a className="button" href="/register">
                                    Create an account
                                </a>
                                <a className="button secondary" href="/sign-in">
                                    Sign in
                                </a>
                            </>
                        )}
                    </div>
                    <p className="caption">
                        One account works here and in the app. Your first {limits.freeCreationCount} creations
                        are free.
                    </p>
                </div>
            </div>
            <ul className="features unstyled-list">
                {FEATURES.map(({ scene, title, text }) => (
                    <li key={scene} className="card">
                        <img className="picture" src={`/assets/art/scene-${scene}.svg`} alt="" />
                        <div className="stack tight">
                            <h2>{title}</h2>
                            <p className="muted">{text}</p>
                        </div>
                    </li>
                ))}
            </ul>
        </Layout>
    );
}
