import { CircleAlert } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

import type { FormState } from '../forms.js';

interface FieldProps extends Pick<ComponentProps<'input'>, 'type' | 'autoComplete' | 'inputMode'> {
    form: FormState;
    name: string;
    label: string;
    hint?: string;
    isMultiline?: boolean;
}

export function Field({ form, name, label, hint, isMultiline, ...inputProps }: FieldProps): ReactElement {
    const error = form.fieldErrors[name];
    const description = error ?? hint;
    const controlProps = {
        id: name,
        name,
        className: 'input',
        // A password is never written into the page.
        defaultValue: inputProps.type === 'password' ? undefined : form.values[name],
        // The browser focuses the first such field.
        autoFocus: error !== undefined,
        'aria-invalid': error !== undefined,
        'aria-describedby': description && `${name}-description`,
    };
    return (
        <div className="field stack tight">
            <label htmlFor={name}>{label}</label>
            {isMultiline ? (
                <textarea dir="auto" {...controlProps} />
            ) : (
                <input {...inputProps} {...controlProps} />
            )}
            {description && (
                <p id={`${name}-description`} className={error ? 'field-error icon-label' : 'caption'}>
                    {error && <CircleAlert size={16} />}
                    {description}
                </p>
            )}
        </div>
    );
}
