import { Search } from 'lucide-react';
import type { ReactElement } from 'react';

import type { Library, LibraryFilter } from '../../modules/library/library.service.js';
import { getLibraryMediaUrl } from './LibraryPicture.js';

interface LibraryFiltersProps {
    profiles: Library['profiles'];
    filter: LibraryFilter;
}

function getLibraryUrl(filter: LibraryFilter): string {
    return `/library?${new URLSearchParams({ ...filter }).toString()}`;
}

export function LibraryFilters({ profiles, filter }: LibraryFiltersProps): ReactElement {
    const searchLabel = 'Search stories and routines';
    return (
        <>
            <form className="search-form" action="/library" role="search">
                <input type="hidden" name="profileId" value={filter.profileId} />
                <input
                    className="input"
                    type="search"
                    name="search"
                    defaultValue={filter.search}
                    placeholder={searchLabel}
                    aria-label={searchLabel}
                />
                <button className="button" aria-label="Search">
                    <Search />
                </button>
            </form>
            {profiles.length > 1 && (
                <nav className="cluster" aria-label="Profiles">
                    <a
                        className="chip"
                        href={getLibraryUrl({ ...filter, profileId: '' })}
                        aria-current={filter.profileId === ''}
                    >
                        All
                    </a>
                    {profiles.map(({ id, name, photoKey }) => (
                        <a
                            key={id}
                            className="chip"
                            href={getLibraryUrl({ ...filter, profileId: id })}
                            aria-current={filter.profileId === id}
                        >
                            <img
                                src={`${getLibraryMediaUrl(photoKey)}?size=thumbnail`}
                                alt=""
                                width={36}
                                height={36}
                                loading="lazy"
                            />
                            {name}
                        </a>
                    ))}
                </nav>
            )}
        </>
    );
}
