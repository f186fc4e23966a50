import { use, type ComponentProps, type ReactElement } from 'react';

import { PageContext } from '../pageContext.js';

/** Browser validation is off so that every error has the same wording and appears beside its field. */
export function Form({ children, ...props }: ComponentProps<'form'>): ReactElement {
    const { csrfToken } = use(PageContext);
    return (
        <form method="post" noValidate {...props}>
            <input type="hidden" name="csrfToken" value={csrfToken} />
            {children}
        </form>
    );
}
