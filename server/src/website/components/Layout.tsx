import { Info } from 'lucide-react';
import { use, type ReactElement, type ReactNode } from 'react';

import { PageContext } from '../pageContext.js';
import { Form } from './Form.js';

const STYLESHEETS = [
    'fonts/lexend/index.css',
    'fonts/fraunces/600.css',
    'styles/base.css',
    'styles/components.css',
];

interface LayoutProps {
    title: string;
    stylesheet?: 'home' | 'library' | 'reader';
    navigation?: ReactNode;
    children: ReactNode;
}

function AccountNavigation(): ReactElement {
    const { isSignedIn } = use(PageContext);
    return (
        <nav className="cluster" aria-label="Account">
            {isSignedIn ? (
                <>
                    <a className="button compact ghost" href="/library">
                        Library
                    </a>
                    <Form action="/sign-out">
                        <button className="button compact ghost">Sign out</button>
                    </Form>
                </>
            ) : (
                <a className="button compact secondary" href="/sign-in">
                    Sign in
                </a>
            )}
        </nav>
    );
}

function Footer(): ReactElement {
    return (
        <footer className="site-footer caption">
            <div className="container cluster">
                <p className="icon-label">
                    <Info size={18} />
                    Dayleaf is not a medical device and does not replace professional care.
                </p>
                <nav className="cluster" aria-label="Legal">
                    <a href="/privacy">Privacy</a>
                    <a href="/terms">Terms</a>
                    <a href="/delete-account">Delete account</a>
                </nav>
            </div>
        </footer>
    );
}

export function Layout({
    title,
    stylesheet,
    navigation = <AccountNavigation />,
    children,
}: LayoutProps): ReactElement {
    return (
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>{`${title} · Dayleaf`}</title>
                <link rel="icon" href="/assets/art/logo.svg" />
                {STYLESHEETS.map((path) => (
                    <link key={path} rel="stylesheet" href={`/assets/${path}`} />
                ))}
                {stylesheet && <link rel="stylesheet" href={`/assets/styles/${stylesheet}.css`} />}
            </head>
            <body>
                <header className="site-header container cluster">
                    <a className="wordmark" href="/">
                        <img src="/assets/art/logo.svg" alt="" width={36} height={36} />
                        Dayleaf
                    </a>
                    {navigation}
                </header>
                <main className="site-main container">{children}</main>
                <Footer />
            </body>
        </html>
    );
}
