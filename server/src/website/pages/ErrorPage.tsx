import { CircleAlert, Clock, CloudOff, Compass, Link2Off } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

import { Layout } from '../components/Layout.js';
import { Message } from '../components/Message.js';

const homeAction = { label: 'Go to the home page', href: '/' };

function getMessage(status: number): ComponentProps<typeof Message> {
    switch (status) {
        case 403:
            return {
                icon: Clock,
                title: 'This page has expired',
                description:
                    'Nothing was changed. Go back, copy anything you typed, then reload the page and try again.',
                action: homeAction,
            };
        case 404:
            return {
                icon: Compass,
                title: 'We can’t find that page',
                description: 'It may have been deleted, or the link may be incomplete.',
                action: homeAction,
            };
        case 410:
            return {
                icon: Link2Off,
                title: 'No longer shared.',
                description: 'If you still need it, ask the person who sent it for a new link.',
            };
        case 429:
            return {
                icon: Clock,
                title: 'Too many requests',
                description: 'Wait a few minutes, then try again.',
                action: homeAction,
            };
        default:
            return status < 500
                ? {
                      icon: CircleAlert,
                      title: 'That didn’t work',
                      description: 'Nothing was changed. Go back and check the link or what you entered.',
                      action: homeAction,
                  }
                : {
                      icon: CloudOff,
                      title: 'Something went wrong',
                      description: 'The problem is on our side. Reload this page in a moment to try again.',
                      action: homeAction,
                  };
    }
}

export function ErrorPage({ status }: { status: number }): ReactElement {
    const message = getMessage(status);
    return (
        <Layout title={message.title} navigation={null}>
            <Message {...message} />
        </Layout>
    );
}
