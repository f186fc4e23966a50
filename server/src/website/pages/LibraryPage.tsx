import { SearchX, Sparkles } from 'lucide-react';
import type { ReactElement } from 'react';

import type { Library, LibraryFilter, LibraryItem } from '../../modules/library/library.service.js';
import { CreationSummary } from '../components/CreationSummary.js';
import { Layout } from '../components/Layout.js';
import { LibraryFilters } from '../components/LibraryFilters.js';
import { LibraryPicture } from '../components/LibraryPicture.js';
import { Message } from '../components/Message.js';
import { StatusBadge } from '../components/StatusBadge.js';

function CreationGrid({ items }: { items: LibraryItem[] }): ReactElement {
    if (items.length === 0) {
        return (
            <Message
                icon={SearchX}
                headingTag="h2"
                title="Nothing matches"
                description="Try other words or another profile."
                action={{ label: 'Show everything', href: '/library' }}
            />
        );
    }
    return (
        <ul className="creation-grid unstyled-list">
            {items.map((item) => (
                <li key={item.id}>
                    <a className="creation-card" href={`/library/${item.id}`}>
                        <LibraryPicture imageKey={item.coverImageKey} isThumbnail />
                        <strong dir="auto">{item.title}</strong>
                        <CreationSummary type={item.type} pageCount={item.pageCount} />
                        {item.status !== 'approved' && <StatusBadge creation={item} />}
                    </a>
                </li>
            ))}
        </ul>
    );
}

export function LibraryPage({ library, filter }: { library: Library; filter: LibraryFilter }): ReactElement {
    return (
        <Layout title="Library" stylesheet="library">
            <div className="stack">
                <h1>Library</h1>
                {library.unfilteredItemCount === 0 ? (
                    <Message
                        icon={Sparkles}
                        headingTag="h2"
                        title="No stories or routines yet"
                        description="Sign in to the Dayleaf app on your phone with this account. Everything you make there appears here."
                        action={{ label: 'Open the app', href: 'dayleaf://create' }}
                    />
                ) : (
                    <>
                        <LibraryFilters profiles={library.profiles} filter={filter} />
                        <CreationGrid items={library.items} />
                    </>
                )}
            </div>
        </Layout>
    );
}
